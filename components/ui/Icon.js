import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Palette, Size } from '../../constants/theme.js';

/** A Material icon. It is decoration: whatever holds it carries the label. */
export default function Icon({ name, tone = 'muted', size = Size.icon }) {
  return <MaterialIcons name={name} size={size} color={Palette[tone]} aria-hidden />;
}
