import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConditionsPicker from '../components/color/ConditionsPicker.js';
import Button from '../components/ui/Button.js';
import Card from '../components/ui/Card.js';
import DateRangePicker from '../components/ui/DateRangePicker.js';
import Notice from '../components/ui/Notice.js';
import Page from '../components/ui/Page.js';
import ProgressBar from '../components/ui/ProgressBar.js';
import Segmented from '../components/ui/Segmented.js';
import { useDateRange } from '../hooks/useDateRange.js';
import { isReversed } from '../libs/text/dates.js';
import { formatCount } from '../libs/text/numbers.js';
import { useExport } from '../stores/export.js';
import { usePreferences } from '../stores/preferences.js';
import { useSession } from '../stores/session.js';

export default function ExportScreen({ route }) {
  const { t } = useTranslation();
  // Also the user whose token has expired.
  const userId = useSession(({ user }) => user?.id);
  const [dataset, setDataset] = useState(route.params.dataset);
  const dates = useDateRange();
  const { range } = dates;
  const [conditions, setConditions] = useState(usePreferences.getState);
  const [format, setFormat] = useState('csv');
  const { run, progress, outcome } = useExport({ userId, dataset, range, conditions, format });
  const count = outcome?.count;

  const footer = (
    <>
      {progress !== null && <ProgressBar label={t('Exporting')} fraction={progress} />}
      {outcome?.failed && (
        <Notice error>
          {t('The export failed. Check that there is free storage, and try again.')}
        </Notice>
      )}
      {count === 0 && <Notice>{t('Nothing to export')}</Notice>}
      {count > 0 && !outcome.shared && (
        <Notice>
          {t('The share sheet was closed. Unless you saved or sent the file, export again.')}
        </Notice>
      )}
      {outcome?.shared && (
        <Notice>{t('Exported {{shown}} records', { count, shown: formatCount(count) })}</Notice>
      )}
      <Button kind="filled" title={t('Export')} disabled={isReversed(range)} onPress={run} />
    </>
  );
  return (
    <Page footer={footer}>
      <Card title={t('Records')}>
        <Segmented
          label={t('Dataset')}
          options={[
            ['scans', t('Scans')],
            ['inspections', t('Inspections')],
            ['savedColors', t('Saved colors')]
          ]}
          value={dataset}
          onChange={setDataset}
        />
        <DateRangePicker dates={dates} />
      </Card>
      <Card title={t('Lab values under')}>
        <ConditionsPicker
          value={conditions}
          onChange={(picked) => setConditions({ ...conditions, ...picked })}
        />
      </Card>
      <Card title={t('Format')}>
        <Segmented
          label={t('Format')}
          options={[
            ['csv', 'CSV'],
            ['json', 'JSON']
          ]}
          value={format}
          onChange={setFormat}
        />
      </Card>
    </Page>
  );
}
