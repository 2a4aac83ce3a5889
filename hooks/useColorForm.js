import { useNavigation } from '@react-navigation/native';
import { t } from '../i18n.js';
import { useState } from 'react';
import { photoFieldOf } from '../components/photos/PhotoField.js';
import { showToast } from '../components/ui/Toasts.js';
import { storeSavedColor } from '../libs/database/savedColors.js';
import { savedColorSchema } from '../libs/records/schemas.js';
import { formatTolerance } from '../libs/text/numbers.js';
import { usePreferences } from './usePreferences.js';
import { changeRecordWithPhoto } from './useRecords.js';
import { useSaveForm } from './useSaveForm.js';

/** The useSaveForm that creates or edits a saved color, for SavedColorFields. */
export function useColorForm(color) {
  const navigation = useNavigation();
  const [currentFormula] = useState(usePreferences.getState().formula);
  const { name, folder, note, isStandard } = color;
  const toleranceFormula = color.formulaChosen ? color.toleranceFormula : currentFormula;
  return useSaveForm({
    schema: savedColorSchema,
    defaultValues: {
      name,
      folder,
      note,
      isStandard,
      toleranceFormula,
      toleranceDE: formatTolerance(color.toleranceDE),
      photo: photoFieldOf(color)
    },
    save({ photo, ...fields }) {
      const formulaChosen = color.formulaChosen || fields.toleranceFormula !== toleranceFormula;
      return changeRecordWithPhoto(photo, (userId, link) =>
        storeSavedColor(userId, { ...color, ...fields, formulaChosen }, link)
      );
    },
    onSaved() {
      showToast(t('Color saved'));
      navigation.goBack();
    }
  });
}
