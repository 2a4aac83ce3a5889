import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Space } from '../../constants/theme.js';
import { colorCountLabel, joinDetails, libraryOriginLabel } from '../../libs/text/labels.js';
import { formatBytes } from '../../libs/text/numbers.js';
import { withdrawJob } from '../../stores/jobs.js';
import { addLibrary, queueDownload, removeLibrary } from '../../stores/libraries.js';
import JobStatus from '../queue/JobStatus.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';

/** A library with its actions. `job` is its queued download; `lock` says why it is locked. */
export default function LibraryCard({ library, job, lock, onOpenPaywall }) {
  const { t } = useTranslation();
  const { name, brand, version, installedVersion, newerVersion } = library;
  const isQueued = job && !job.refused;
  const canFetch = !lock && !isQueued;
  const actions = [
    lock && [t('Subscribe'), onOpenPaywall],
    isQueued && [t('Cancel'), () => withdrawJob(job)],
    canFetch && newerVersion && [t('Update'), () => queueDownload(library)],
    canFetch && !installedVersion && [t('Download'), () => addLibrary(library)],
    !isQueued && installedVersion && [t('Remove'), () => removeLibrary(library)]
  ].filter(Boolean);

  return (
    <Card flush testID={`library-${library.id}`}>
      <Row
        leading={library.premium && <Icon name={lock ? 'lock' : 'lock-open'} />}
        title={name}
        details={[
          brand !== name && brand,
          version &&
            joinDetails(
              t('Version {{version}}', { version }),
              formatBytes(library.sizeBytes),
              colorCountLabel(library.colorCount)
            ),
          libraryOriginLabel(library),
          lock || (installedVersion ? t('Installed') : t('Not installed')),
          newerVersion && t('Version {{version}} is available', { version: newerVersion })
        ]}
        onPress={library.premium ? onOpenPaywall : undefined}
        action={
          <View style={styles.actions}>
            {actions.map(([title, onPress]) => (
              <Button
                key={title}
                kind="text"
                title={title}
                label={`${title} ${name}`}
                onPress={onPress}
              />
            ))}
          </View>
        }
      />
      {job && (
        <View style={styles.job}>
          <JobStatus job={job} label={t('Downloading {{name}}', { name })} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-end', paddingRight: Space.xs },
  job: { padding: Space.m, paddingTop: 0 }
});
