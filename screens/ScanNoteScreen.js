import { useTranslation } from 'react-i18next';
import Card from '../components/ui/Card.js';
import Field from '../components/ui/Field.js';
import FormFooter from '../components/ui/FormFooter.js';
import Page from '../components/ui/Page.js';
import PhotoField, { photoFieldOf } from '../components/photos/PhotoField.js';
import { changeRecordWithPhoto } from '../hooks/useRecords.js';
import { useSaveForm } from '../hooks/useSaveForm.js';
import { annotateScan } from '../libs/database/scans.js';
import { scanNoteSchema } from '../libs/records/schemas.js';

export default function ScanNoteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { scan } = route.params;
  const form = useSaveForm({
    schema: scanNoteSchema,
    defaultValues: { note: scan.note, photo: photoFieldOf(scan) },
    save: ({ note, photo }) =>
      changeRecordWithPhoto(photo, (userId, link) => annotateScan(userId, scan.id, note, link)),
    onSaved: navigation.goBack
  });
  return (
    <Page footer={<FormFooter form={form} />}>
      <Card>
        <Field control={form.control} name="note" label={t('Note')} multiline />
      </Card>
      <PhotoField control={form.control} />
    </Page>
  );
}
