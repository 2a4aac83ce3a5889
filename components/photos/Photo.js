import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Size } from '../../constants/theme.js';
import { useUser } from '../../hooks/useSession.js';
import { photoUri } from '../../libs/photos/photoFiles';

/** A stored photo by its `id`, or a newly picked `asset`. */
export default function Photo({ id, asset }) {
  const { t } = useTranslation();
  const userId = useUser()?.id;
  // A stored photo never changes, so it is not read again with the records.
  const stored = useQuery({
    queryKey: ['photo', userId, id],
    queryFn: () => photoUri(userId, id),
    enabled: Boolean(userId && id)
  });
  const uri = asset?.uri ?? stored.data;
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
