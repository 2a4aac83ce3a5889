import { StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Palette, Size, Space } from '../../constants/theme.js';

const SHOW_MS = 2500;

/** Draws toasts above the controls at the foot of a screen. Touches pass through them. */
export default function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.layer, { bottom: bottom + Size.toastOffset }]} aria-live="polite">
      <FlashMessage
        position="bottom"
        floating
        // The library drops a message that comes while another is fading out.
        animated={false}
        duration={SHOW_MS}
        hideOnPress={false}
        style={styles.toast}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    backgroundColor: Palette.snackbar,
    alignSelf: 'center',
    minHeight: 0,
    paddingTop: Space.m,
    paddingBottom: Space.m
  },
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
    overflow: 'hidden'
  }
});
