import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ColorCard from '../components/color/ColorCard.js';
import Dialog from '../components/ui/Dialog.js';
import FormFooter from '../components/ui/FormFooter.js';
import Page from '../components/ui/Page.js';
import SavedColorFields from '../components/records/SavedColorFields.js';
import SpectrumChart from '../components/charts/SpectrumChart.js';
import { showToast } from '../components/ui/Toasts.js';
import { useColorForm } from '../hooks/useColorForm.js';
import { useHeaderButton } from '../hooks/useHeaderButton.js';
import { changeRecords, useRecords } from '../hooks/useRecords.js';
import { countInspectionsOf } from '../libs/database/inspections.js';
import { archiveStandard, deleteSavedColor } from '../libs/database/savedColors.js';

function DeleteDialog({ color, onDeleted, onArchived, onClose }) {
  const { t } = useTranslation();
  const { data: count, isLoading } = useRecords('inspectionCount', countInspectionsOf, color.id);
  const act = (change, toast, onDone) => async () => {
    await changeRecords(change);
    showToast(toast);
    onClose();
    onDone();
  };
  if (isLoading) return null;
  if (!count) {
    const remove = act(
      (userId) => deleteSavedColor(userId, color.id),
      t('Color deleted'),
      onDeleted
    );
    return (
      <Dialog
        title={t('Delete this color?')}
        message={t('“{{name}}” will be deleted, with its note and photo.', { name: color.name })}
        confirm={{ title: t('Delete'), onPress: remove }}
        onCancel={onClose}
      />
    );
  }
  const archive = act(
    (userId) => archiveStandard(userId, color.id),
    t('Standard archived'),
    onArchived
  );
  const advice = color.isStandard
    ? t('Archive it instead: it stays in Saved, but is no longer offered as a standard.')
    : t('It is already archived.');
  return (
    <Dialog
      title={t('This color cannot be deleted')}
      message={`${t('{{count}} inspections refer to it.', { count })} ${advice}`}
      confirm={color.isStandard && { title: t('Archive'), onPress: archive }}
      onCancel={onClose}
    />
  );
}

export default function EditColorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { color } = route.params;
  const form = useColorForm(color);
  const [isDeleting, setDeleting] = useState(false);
  useHeaderButton({ icon: 'delete', label: t('Delete color'), onPress: () => setDeleting(true) });

  // Other edits are still unsaved, so leaving asks about them.
  function leaveArchived() {
    form.resetField('isStandard', { defaultValue: false });
    navigation.goBack();
  }

  return (
    <Page footer={<FormFooter form={form} />}>
      <ColorCard color={color} />
      <SavedColorFields control={form.control} />
      <SpectrumChart first={color.reflectance} />
      {isDeleting && (
        <DeleteDialog
          color={color}
          onDeleted={() => form.finish(navigation.goBack)}
          onArchived={leaveArchived}
          onClose={() => setDeleting(false)}
        />
      )}
    </Page>
  );
}
