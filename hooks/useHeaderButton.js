import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import IconButton from '../components/ui/IconButton.js';
import { useSteadyHandler } from './useSteadyHandler.js';

/** Shows `{ icon, label, onPress }` at the right of the screen's header; a falsy value shows none. */
export function useHeaderButton(button) {
  const navigation = useNavigation();
  const { icon, label, onPress } = button || {};
  const press = useSteadyHandler(onPress);
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        icon && <IconButton icon={icon} label={label} tone="onFill" onPress={press} />
    });
  }, [navigation, icon, label, press]);
}
