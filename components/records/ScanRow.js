import { useTranslation } from 'react-i18next';
import { formatMoment } from '../../libs/text/dates.js';
import { joinDetails, originLabel, scanLabel } from '../../libs/text/labels.js';
import ColorRow from '../color/ColorRow.js';

export default function ScanRow({ scan, ...row }) {
  const { t } = useTranslation();
  const details = joinDetails(
    formatMoment(scan.takenAt),
    scan.note && originLabel(scan.color.origin),
    scan.inspected && t('Inspected')
  );
  return (
    <ColorRow
      color={scan.color}
      title={scanLabel(scan)}
      titleLines={2}
      details={[details]}
      testID="scan-row"
      {...row}
    />
  );
}
