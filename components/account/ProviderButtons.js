import { useTranslation } from 'react-i18next';
import { identityProviders } from '../../libs/account/identityProviders';
import Button from '../ui/Button.js';
import AppleButton from './AppleButton';

/** Calls `onPress` with 'apple' or 'google'. */
export default function ProviderButtons({ onPress }) {
  const { t } = useTranslation();
  const missing = (name) => (
    <Button title={t('{{name}} sign-in: not in this build', { name })} disabled />
  );
  return (
    <>
      {identityProviders.apple ? (
        <AppleButton onPress={() => onPress('apple')} />
      ) : (
        missing('Apple')
      )}
      {identityProviders.google ? (
        <Button title={t('Sign in with Google')} onPress={() => onPress('google')} />
      ) : (
        missing('Google')
      )}
    </>
  );
}
