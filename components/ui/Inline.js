import { StyleSheet, View } from 'react-native';
import { Space } from '../../constants/theme.js';

/** Children side by side. With `wrap`, those that do not fit move to the next line. */
export default function Inline({ wrap = false, style, ...props }) {
  return <View style={[styles.inline, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: Space.s },
  wrap: { flexWrap: 'wrap' }
});
