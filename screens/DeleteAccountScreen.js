import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../components/ui/Button.js';
import Card from '../components/ui/Card.js';
import Field from '../components/ui/Field.js';
import Page from '../components/ui/Page.js';
import Txt from '../components/ui/Txt.js';
import { deletionSchema } from '../libs/records/schemas.js';
import { requestAccountDeletion } from '../stores/accountDeletion.js';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deletionSchema),
    defaultValues: { confirmation: '' }
  });
  return (
    <Page>
      <Card title={t('This cannot be undone')}>
        <Txt>
          {t(
            'Your account, scans, saved colors, inspections, photos and subscription will be deleted. Export anything you want to keep first.'
          )}
        </Txt>
        <Field
          control={control}
          name="confirmation"
          label={t('Type DELETE to confirm')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <Button
        kind="filled"
        title={t('Delete my account and data')}
        onPress={handleSubmit(requestAccountDeletion)}
      />
    </Page>
  );
}
