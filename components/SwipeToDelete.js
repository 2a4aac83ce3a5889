import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Palette, Size, Space } from '../constants/theme.js';
import Icon from './Icon.js';

function DeleteHint() {
  return (
    <View style={styles.hint}>
      <Icon name="delete" tone="fail" />
    </View>
  );
}

/** Calls `onDelete` when its child is swiped to the left. */
export default function SwipeToDelete({ onDelete, children }) {
  return (
    <Swipeable
      renderRightActions={() => <DeleteHint />}
      onSwipeableOpen={onDelete}
      containerStyle={styles.container}
    >
      {children}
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
