import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import IconButton from '../components/IconButton.js';

/** Shows `{ icon, label, onPress }` at the right of the screen's header; a falsy value shows none. */
export function useHeaderButton(button) {
  const navigation = useNavigation();
  const { icon, label, onPress } = button || {};
  // Setting options draws the screen again, so a new handler must not set them.
  const handler = useRef(onPress);
  useLayoutEffect(() => {
    handler.current = onPress;
  });
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        icon && (
          <IconButton icon={icon} label={label} tone="onFill" onPress={() => handler.current()} />
        )
    });
  }, [navigation, icon, label]);
}
