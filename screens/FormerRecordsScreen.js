import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../components/account/CredentialFields.js';
import Button from '../components/ui/Button.js';
import Card from '../components/ui/Card.js';
import Dialog from '../components/ui/Dialog.js';
import Page from '../components/ui/Page.js';
import Txt from '../components/ui/Txt.js';
import {
  eraseFormerAccount,
  keepFormerAccount,
  unlockFormerAccount
} from '../stores/formerRecords.js';
import { showToast } from '../stores/toasts.js';

/** Takes `{ former }`, from useFormerAccount. */
export default function FormerRecordsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { former } = route.params;
  const [isErasing, setErasing] = useState(false);
  const { control, handleSubmit, setError } = useForm({ defaultValues: { password: '' } });

  function finish(message) {
    showToast(message);
    if (navigation.isFocused()) navigation.goBack();
  }

  async function keep({ password }) {
    if (!former.isProven && !(await unlockFormerAccount(former, password))) {
      setError('password', { message: t('That is not the earlier account’s password') });
      return;
    }
    await keepFormerAccount(former);
    finish(t('The records are now in your account'));
  }

  const erase = () => eraseFormerAccount(former).then(() => finish(t('The records were erased')));

  return (
    <Page>
      <Card title={t('Keep or erase them?')}>
        <Txt>
          {t(
            'This phone holds the records of an earlier account for {{email}}, which the server no longer knows.',
            { email: former.email }
          )}
        </Txt>
        {!former.isProven && (
          <>
            <Txt>{t('To keep them, show that they are yours.')}</Txt>
            <PasswordField control={control} label={t('Password of the earlier account')} />
          </>
        )}
      </Card>
      <Button kind="filled" title={t('Keep the records')} onPress={handleSubmit(keep)} />
      <Button title={t('Erase the records')} onPress={() => setErasing(true)} />
      <Button kind="text" title={t('Decide later')} onPress={navigation.goBack} />
      {isErasing && (
        <Dialog
          title={t('Erase the records?')}
          message={t(
            'Their scans, colors, inspections, libraries and photos will be gone for good.'
          )}
          confirm={{ title: t('Erase'), onPress: erase }}
          onCancel={() => setErasing(false)}
        />
      )}
    </Page>
  );
}
