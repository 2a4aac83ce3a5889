import { useTranslation } from 'react-i18next';
import Card from '../ui/Card.js';
import Field from '../ui/Field.js';

/** The fields of inspectionSchema. */
export default function InspectionFields({ control }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Field control={control} name="batchLabel" label={t('Batch label')} />
      <Field control={control} name="note" label={t('Note')} multiline />
    </Card>
  );
}
