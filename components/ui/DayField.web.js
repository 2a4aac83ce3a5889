import { material } from 'react-native-typography';
import { Palette, Size, Space } from '../../constants/theme.js';

/** A cleared field gives null, an open end. */
export default function DayField({ label, value, onChange }) {
  return (
    <input
      type="date"
      aria-label={label}
      value={value ?? ''}
      max="9999-12-31"
      onChange={({ target }) => onChange(target.value || null)}
      style={style}
    />
  );
}

const style = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: Size.touch,
  padding: Space.xs,
  border: `${Size.line}px solid ${Palette.outline}`,
  borderRadius: Size.radius,
  font: `${material.body1Object.fontSize}px sans-serif`,
  color: Palette.ink
};
