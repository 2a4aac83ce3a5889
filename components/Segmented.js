import { Pressable, StyleSheet, View } from 'react-native';
import { Palette, PRESSED_OPACITY, Size, Space } from '../constants/theme.js';
import Txt from './Txt.js';

/** One choice of a few. `options` are `[value, title]` pairs. */
export default function Segmented({ label, options, value, onChange, disabled = false, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(([option, title]) => {
        const checked = option === value;
        return (
          <Pressable
            key={option}
            role="radio"
            aria-checked={checked}
            aria-label={title}
            disabled={disabled}
            onPress={() => onChange(option)}
            style={({ pressed }) => [
              styles.option,
              checked && (disabled ? styles.locked : styles.checked),
              pressed && styles.pressed
            ]}
          >
            <Txt tone={checked ? 'onFill' : disabled ? 'outline' : 'ink'} style={styles.title}>
              {title}
            </Txt>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: Size.radius,
    backgroundColor: Palette.pressed
  },
  option: {
    flexGrow: 1,
    minWidth: Size.touch,
    minHeight: Size.touch,
    justifyContent: 'center',
    paddingHorizontal: Space.xs,
    borderRadius: Size.radius
  },
  checked: { backgroundColor: Palette.snackbar },
  locked: { backgroundColor: Palette.muted },
  pressed: { opacity: PRESSED_OPACITY },
  title: { textAlign: 'center' }
});
