import Icon from './Icon.js';
import { pressOnSpace } from './pressOnSpace.js';
import Row from './Row.js';

export default function CheckRow({ checked, onChange, title, ...props }) {
  return (
    <Row
      role="checkbox"
      aria-checked={checked}
      aria-label={title}
      title={title}
      leading={
        <Icon
          name={checked ? 'check-box' : 'check-box-outline-blank'}
          tone={checked ? 'action' : 'muted'}
        />
      }
      onPress={() => onChange(!checked)}
      {...pressOnSpace(() => onChange(!checked))}
      {...props}
    />
  );
}
