import { StyleSheet, View } from 'react-native';
import { Palette, Space } from '../../constants/theme.js';

/** `fraction` is 0–1. */
export default function ProgressBar({ label, fraction }) {
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: Space.xs, borderRadius: Space.xxs, backgroundColor: Palette.disabled },
  fill: { flex: 1, borderRadius: Space.xxs, backgroundColor: Palette.action }
});
