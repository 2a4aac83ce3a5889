import { useTranslation } from 'react-i18next';
import { formatTolerance } from '../../libs/text/numbers.js';
import ColorRow from '../color/ColorRow.js';
import { formulaLabel, joinDetails, originLabel } from '../../libs/text/labels.js';

export default function SavedColorRow({ color, showFolder = true, ...row }) {
  const { t } = useTranslation();
  const tolerance = t('Tolerance {{tolerance}} ({{formula}})', {
    tolerance: formatTolerance(color.toleranceDE),
    formula: formulaLabel(color.toleranceFormula)
  });
  const details = [
    color.isStandard && tolerance,
    joinDetails(showFolder && color.folder, originLabel(color.origin))
  ];
  return <ColorRow color={color} title={color.name} details={details} {...row} />;
}
