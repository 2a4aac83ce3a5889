import { useTranslation } from 'react-i18next';
import { useSaveForm } from '../../hooks/useSaveForm.js';
import { folderNameSchema } from '../../libs/records/colorForm.js';
import { renameFolder, useFolders } from '../../stores/savedColors.js';
import Card from '../ui/Card.js';
import Field from '../ui/Field.js';
import FormFooter from '../ui/FormFooter.js';

/** Renames `folder`, then calls `onClose` with its name, new or old. */
export default function RenameFolder({ folder, onClose }) {
  const { t } = useTranslation();
  const folders = useFolders();
  const form = useSaveForm({
    schema: folderNameSchema(folder, folders.data ?? []),
    defaultValues: { name: folder },
    async save({ name }) {
      await renameFolder(folder, name);
      onClose(name);
    },
    onSaved() {}
  });
  return (
    <Card>
      <Field
        control={form.control}
        name="name"
        label={t('Folder name')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <FormFooter form={form} beside={{ title: t('Cancel'), onPress: () => onClose(folder) }} />
    </Card>
  );
}
