import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { usePreferences } from '../stores/preferences.js';

const ignoreChanges = () => () => {};

/** The preferences for a screen, which is not drawn again while another covers it. */
export const useScreenPreferences = () =>
  useSyncExternalStore(
    useIsFocused() ? usePreferences.subscribe : ignoreChanges,
    usePreferences.getState
  );
