import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Routes } from '../../constants/routes.js';
import { useIsBeingDeleted } from '../../stores/jobs.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Notice from '../ui/Notice.js';
import Txt from '../ui/Txt.js';
import BackupButton from './BackupButton.js';

/** For the user whose sign-in has expired. Their account may be out of reach for good. */
export default function LockedOutNotice({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = user;
  if (useIsBeingDeleted(user)) {
    return (
      <Notice>{t('Sign in again as {{email}} to finish deleting the account.', { email })}</Notice>
    );
  }
  return (
    <Card>
      <Txt role="status">
        {t('The sign-in for {{email}} has expired. Its records are still on this phone.', {
          email
        })}
      </Txt>
      <Button
        kind="text"
        title={t('Export my records')}
        onPress={() => navigation.navigate(Routes.export, { dataset: 'scans' })}
      />
      <BackupButton user={user} />
    </Card>
  );
}
