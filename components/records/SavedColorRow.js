import { useTranslation } from 'react-i18next';
import { formulaLabel, joinDetails, originLabel } from '../../libs/text/labels.js';
import { formatTolerance } from '../../libs/text/numbers.js';
import ColorRow from '../color/ColorRow.js';

export default function SavedColorRow({ saved, showFolder = true, ...row }) {
  const { t } = useTranslation();
  const { tolerance } = saved.specification ?? {};
  const details = [
    saved.isStandard &&
      t('Tolerance {{tolerance}} ({{formula}})', {
        tolerance: formatTolerance(tolerance.dE),
        formula: formulaLabel(tolerance.formula, tolerance.factors)
      }),
    joinDetails(showFolder && saved.folder, originLabel(saved.color.origin))
  ];
  return <ColorRow color={saved.color} title={saved.name} details={details} {...row} />;
}
