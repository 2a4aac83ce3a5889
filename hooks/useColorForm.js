import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { t } from '../i18n.js';
import { specificationOf } from '../libs/inspection/index.js';
import { photoFieldOf } from '../libs/photos/saveWithPhoto.js';
import { savedColorSchema } from '../libs/records/schemas.js';
import { formatTolerance } from '../libs/text/numbers.js';
import { usePreferences } from '../stores/preferences.js';
import { saveColor } from '../stores/savedColors.js';
import { showToast } from '../stores/toasts.js';
import { useSaveForm } from './useSaveForm.js';

/** The useSaveForm that creates or edits a saved color, for SavedColorFields. */
export function useColorForm(saved) {
  const navigation = useNavigation();
  const [{ conditions, tolerance }] = useState(() =>
    specificationOf(saved, usePreferences.getState())
  );
  const { name, folder, note, isStandard } = saved;
  return useSaveForm({
    schema: savedColorSchema,
    defaultValues: {
      name,
      folder,
      note,
      isStandard,
      toleranceFormula: tolerance.formula,
      toleranceDE: formatTolerance(tolerance.dE),
      photo: photoFieldOf(saved)
    },
    save({ toleranceFormula: formula, toleranceDE: dE, ...fields }) {
      const specification = fields.isStandard
        ? { conditions, tolerance: { ...tolerance, formula, dE } }
        : saved.specification;
      return saveColor({ ...saved, ...fields, specification });
    },
    onSaved() {
      showToast(t('Color saved'));
      navigation.goBack();
    }
  });
}
