import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentSeries } from '../../stores/reports.js';
import Findings from '../standard/Findings.js';
import TrendCard from './TrendCard.js';

/** The trend of a standard's latest batches, with their drift. Nothing until there are two. */
function RecentTrend({ standardId }) {
  const { t } = useTranslation();
  const { data: series } = useRecentSeries(standardId);
  if (!series || series.batches.length < 2) return null;
  return (
    <TrendCard
      series={series}
      title={t('Last {{total}} batches', { total: series.batches.length })}
    >
      <Findings series={series} />
    </TrendCard>
  );
}

export default memo(RecentTrend);
