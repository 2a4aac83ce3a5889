import { useTranslation } from 'react-i18next';
import { labOf } from '../../libs/color/index.js';
import { formatJudged, readingsLabel } from '../../libs/inspection/labels.js';
import Differences from '../compare/Differences.js';
import Card from '../ui/Card.js';
import Txt from '../ui/Txt.js';

/** An inspection's differences as they were recorded, with the broken ones marked. */
export default function JudgedDifferences({ inspection }) {
  const { t } = useTranslation();
  const readings = readingsLabel(inspection);
  return (
    <Card title={t('Sample minus standard')}>
      <Differences
        reference={labOf(inspection.standardColor, inspection.specification.conditions)}
        differences={inspection.differences}
        format={(measure) => formatJudged(inspection, measure)}
        failed={inspection.failed}
      />
      {readings && <Txt variant="caption">{readings}</Txt>}
    </Card>
  );
}
