import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Size } from '../constants/theme.js';
import { useRecords } from '../hooks/useRecords.js';
import { photoUri } from '../libs/photos/photoFiles';

const uriOf = (userId, id, pickedUri) => pickedUri ?? photoUri(userId, id);

/** A stored photo by its `id`, or a newly picked `asset`. */
export default function Photo({ id, asset }) {
  const { t } = useTranslation();
  const { data: uri } = useRecords('photo', uriOf, id, asset?.uri);
  if (!uri) return null;
  return (
    <Image
      accessible
      source={{ uri }}
      aria-label={t('Attached photo')}
      resizeMode="contain"
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({ photo: { height: Size.photo } });
