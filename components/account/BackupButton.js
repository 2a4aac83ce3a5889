import { useTranslation } from 'react-i18next';
import { useBackup } from '../../stores/backup.js';
import TaskProgress from '../files/TaskProgress.js';
import Button from '../ui/Button.js';
import Notice from '../ui/Notice.js';
import BackupFailure from './BackupFailure.js';

export default function BackupButton({ user }) {
  const { t } = useTranslation();
  const backup = useBackup();
  if (backup.isPending) return <TaskProgress task={backup} label={t('Making a backup')} />;
  return (
    <>
      <Button kind="text" title={t('Make a backup')} onPress={() => backup.start(user)} />
      <BackupFailure
        error={backup.error}
        fallback={t('The backup failed. Check that there is free storage, and try again.')}
      />
      {backup.data && (
        <Notice>
          {backup.data.shared
            ? t('The backup is made. Keep it somewhere other than this phone.')
            : t('The share sheet was closed. Unless you saved or sent the file, make it again.')}
        </Notice>
      )}
    </>
  );
}
