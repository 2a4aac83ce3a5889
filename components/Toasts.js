import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Palette, Size } from '../constants/theme.js';

const SHOW_MS = 3000;

export function showToast(message) {
  showMessage({ message, backgroundColor: Palette.snackbar, duration: SHOW_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Draws toasts above the tab bar. Touches pass through them. */
export default function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.layer, { bottom: bottom + Size.tabBar }]} aria-live="polite">
      <FlashMessage position="bottom" floating hideOnPress={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
    overflow: 'hidden'
  }
});
