import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut, useUser } from '../../stores/session.js';
import Button from '../ui/Button.js';
import Dialog from '../ui/Dialog.js';

export default function SignOutButton() {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const name = { apple: 'Apple', google: 'Google' }[useUser()?.provider];
  const whatStays = t('Your records and photos stay on this phone, hidden from other users.');
  const wayBack = name
    ? t('To come back you need your {{name}} sign-in and a network.', { name })
    : t('To come back you need your password and a network.');
  return (
    <>
      <Button kind="text" title={t('Sign out')} onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog
          title={t('Sign out?')}
          message={`${whatStays} ${wayBack}`}
          confirm={{ title: t('Sign out'), onPress: signOut }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
