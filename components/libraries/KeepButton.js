import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Size } from '../../constants/theme.js';
import { t } from '../../i18n.js';
import IconButton from '../ui/IconButton.js';

/** The matches that the buttons are labelled for. They may be drawn a frame after the rows. */
export const KeepableMatches = createContext([]);

/** Keeps the match at `rank`, or opens it if it is a saved color already. */
export default function KeepButton({ rank, onKeep }) {
  const named = useContext(KeepableMatches)[rank]?.named;
  if (!named) return <View style={styles.place} />;
  const { name, savedColorId } = named;
  return (
    <IconButton
      icon={savedColorId ? 'bookmark' : 'bookmark-border'}
      label={savedColorId ? t('Open {{name}}', { name }) : t('Keep {{name}}', { name })}
      onPress={() => onKeep(rank)}
      testID="keep-match"
    />
  );
}

const styles = StyleSheet.create({ place: { width: Size.touch } });
