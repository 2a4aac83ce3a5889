import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Routes } from '../../constants/routes.js';
import EmptyState from '../ui/EmptyState.js';
import Page from '../ui/Page.js';

/** The page that a guest sees in place of one that needs an account. */
export default function SignInPrompt({ icon, message, detail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { title: t('Sign in'), onPress: () => navigation.navigate(Routes.signIn) };
  return (
    <Page>
      <EmptyState icon={icon} message={message} detail={detail} action={action} />
    </Page>
  );
}
