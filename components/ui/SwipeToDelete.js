import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Palette, Size, Space } from '../../constants/theme.js';
import Icon from './Icon.js';

function DeleteHint() {
  return (
    <View style={styles.hint}>
      <Icon name="delete" tone="fail" />
    </View>
  );
}

/**
 * Calls `onDelete` on a swipe to the left. `children(isSwiping)` must ignore presses meanwhile,
 * because a drag with a mouse ends in a click.
 */
export default function SwipeToDelete({ onDelete, children }) {
  const [isSwiping, setSwiping] = useState(false);
  return (
    <Swipeable
      renderRightActions={() => <DeleteHint />}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={onDelete}
      containerStyle={styles.container}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  hint: {
    width: '50%',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: Space.l,
    borderRadius: Size.radius,
    backgroundColor: Palette.pressed
  }
});
