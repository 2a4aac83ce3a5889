import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { material } from 'react-native-typography';
import { Palette, Size, Space } from '../../constants/theme.js';
import Card from './Card.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

const MAX_LENGTH = 200;

/** A search box, whose `label` also shows while it is empty. */
export default function SearchField({ label, value, onChange, ...input }) {
  const { t } = useTranslation();
  return (
    <Card flush style={styles.box}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={Palette.muted}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...input}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('Clear the search')} onPress={() => onChange('')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: Space.xs, paddingLeft: Space.m },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: Size.touch,
    paddingHorizontal: Space.xs,
    fontSize: material.subheadingObject.fontSize,
    color: Palette.ink,
    outlineOffset: -Space.xxs
  }
});
