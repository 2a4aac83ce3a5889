import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecentFolders } from '../../stores/savedColors.js';
import FormulaPicker from '../color/FormulaPicker.js';
import PhotoField from '../photos/PhotoField.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import CheckRow from '../ui/CheckRow.js';
import Field from '../ui/Field.js';
import Inline from '../ui/Inline.js';

/** The fields of savedColorSchema. */
export default function SavedColorFields({ control }) {
  const { t } = useTranslation();
  const folders = useRecentFolders().data ?? [];
  const { field: folder } = useController({ control, name: 'folder' });
  const { field: isStandard } = useController({ control, name: 'isStandard' });
  const { field: formula } = useController({ control, name: 'toleranceFormula' });
  return (
    <>
      <Card>
        <Field control={control} name="name" label={t('Name')} />
        <Field control={control} name="folder" label={t('Folder')} />
        {folder.value === '' && folders.length > 0 && (
          <Inline wrap>
            {folders.map((name) => (
              <Button
                key={name}
                kind="text"
                icon="folder-open"
                title={name}
                onPress={() => folder.onChange(name)}
              />
            ))}
          </Inline>
        )}
        <Field control={control} name="note" label={t('Note')} multiline />
      </Card>
      <Card flush>
        <CheckRow
          title={t('Use as a standard')}
          checked={isStandard.value}
          onChange={isStandard.onChange}
        />
      </Card>
      <Card>
        <Field
          control={control}
          name="toleranceDE"
          label={t('Tolerance (dE)')}
          inputMode="decimal"
        />
        <FormulaPicker
          label={t('Tolerance formula')}
          value={formula.value}
          onChange={formula.onChange}
        />
      </Card>
      <PhotoField control={control} />
    </>
  );
}
