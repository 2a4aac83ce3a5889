import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../components/ui/Button.js';
import Card from '../components/ui/Card.js';
import Field from '../components/ui/Field.js';
import Notice from '../components/ui/Notice.js';
import Page from '../components/ui/Page.js';
import Segmented from '../components/ui/Segmented.js';
import Txt from '../components/ui/Txt.js';
import { Routes } from '../constants/routes.js';
import { useBusyPress } from '../hooks/useBusyPress.js';
import { useSignIn } from '../hooks/useSignIn.js';
import { signInSchema, signUpSchema } from '../libs/account/credentials.js';
import { identityProviders } from '../libs/account/identityProviders';
import { useIsBeingDeleted } from '../stores/jobs.js';
import { acceptScan } from '../stores/scans.js';
import { continueAsGuest, useSession } from '../stores/session.js';

/** The first screen, and the prompt for a guest, which may carry a `scan` and a `next` route. */
export default function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isPrompt = route.name === Routes.signIn;
  const { scan, next } = route.params ?? {};
  const lockedOut = useSession(({ status, user }) => (status === 'signedIn' ? null : user));
  const isBeingDeleted = useIsBeingDeleted(lockedOut);
  const [isNew, setNew] = useState(false);

  const { failure, clearFailure, withPassword, withProvider } = useSignIn(async () => {
    if (scan) await acceptScan(scan);
    if (next) navigation.replace(next.name, next.params);
    else if (isPrompt) navigation.goBack();
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(isNew ? signUpSchema : signInSchema),
    defaultValues: { email: lockedOut?.email ?? '', password: '' }
  });
  const [submit, isSubmitting] = useBusyPress(
    handleSubmit((credentials) => withPassword(credentials, isNew))
  );

  return (
    <Page>
      {lockedOut ? (
        <Notice
          action={
            !isBeingDeleted && {
              title: t('Export my records'),
              onPress: () => navigation.navigate(Routes.export, { dataset: 'scans' })
            }
          }
        >
          {isBeingDeleted
            ? t('Sign in again as {{email}} to finish deleting the account.', {
                email: lockedOut.email
              })
            : t('The sign-in for {{email}} has expired. Its records are still on this phone.', {
                email: lockedOut.email
              })}
        </Notice>
      ) : (
        <Txt variant="large">{t('Sign in to keep your scans, standards and inspections.')}</Txt>
      )}
      <Card>
        <Segmented
          label={t('Account')}
          options={[
            [false, t('Sign in')],
            [true, t('Sign up')]
          ]}
          value={isNew}
          onChange={(picked) => {
            setNew(picked);
            clearFailure();
          }}
        />
        <Field
          control={control}
          name="email"
          label={t('E-mail')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="email"
        />
        <Field
          control={control}
          name="password"
          label={isNew ? t('Password (8 characters or more)') : t('Password')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete={isNew ? 'new-password' : 'current-password'}
          onSubmitEditing={submit}
        />
        {failure && (
          <Notice
            error
            action={
              failure.canRetry && {
                title: t('Retry'),
                onPress: () => (failure.provider ? withProvider(failure.provider) : submit())
              }
            }
          >
            {failure.message}
          </Notice>
        )}
        <Button
          kind="filled"
          title={isNew ? t('Create account') : t('Sign in')}
          onPress={submit}
          working={isSubmitting}
        />
      </Card>
      <Button
        title={t('Continue as guest')}
        onPress={isPrompt ? navigation.goBack : continueAsGuest}
      />
      {Object.entries({ apple: 'Apple', google: 'Google' }).map(([provider, name]) => (
        <Button
          key={provider}
          title={
            identityProviders[provider]
              ? t('Sign in with {{name}}', { name })
              : t('{{name}} sign-in: not in this build', { name })
          }
          disabled={!identityProviders[provider]}
          onPress={() => withProvider(provider)}
        />
      ))}
    </Page>
  );
}
