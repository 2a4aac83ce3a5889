import Icon from './Icon.js';
import Row from './Row.js';

/** A row that leads to another screen. */
export default function LinkRow({ icon, ...props }) {
  return <Row leading={<Icon name={icon} />} trailing={<Icon name="chevron-right" />} {...props} />;
}
