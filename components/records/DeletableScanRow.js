import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Routes } from '../../constants/routes.js';
import IconButton from '../ui/IconButton.js';
import SwipeToDelete from '../ui/SwipeToDelete.js';
import ScanRow from './ScanRow.js';

/** A scan that opens its Result. A swipe or its bin calls `onDelete(scan)`. */
function DeletableScanRow({ scan, onDelete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SwipeToDelete onDelete={() => onDelete(scan)}>
      {(isSwiping) => (
        <ScanRow
          disabled={isSwiping}
          scan={scan}
          onPress={() => navigation.navigate(Routes.result, { scan })}
          action={
            <IconButton
              icon="delete-outline"
              disabled={isSwiping}
              label={t('Delete scan')}
              onPress={() => onDelete(scan)}
            />
          }
        />
      )}
    </SwipeToDelete>
  );
}

// Each change to the records reads every scan anew, and only these parts of one can have changed.
export default memo(
  DeletableScanRow,
  (before, now) =>
    before.onDelete === now.onDelete &&
    ['id', 'updatedAt', 'inspected'].every((field) => before.scan[field] === now.scan[field])
);
