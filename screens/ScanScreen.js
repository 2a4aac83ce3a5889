import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import AveragingProgress from '../components/instrument/AveragingProgress.js';
import { isBluetoothBlocked } from '../components/instrument/BluetoothExplainer.js';
import DemoLink from '../components/instrument/DemoLink.js';
import InstrumentStatus from '../components/instrument/InstrumentStatus.js';
import ReadingCountPicker from '../components/instrument/ReadingCountPicker.js';
import ScanButton from '../components/instrument/ScanButton.js';
import ScanRow from '../components/records/ScanRow.js';
import Page from '../components/ui/Page.js';
import Txt from '../components/ui/Txt.js';
import { Routes } from '../constants/routes.js';
import { usePreloadedTab } from '../hooks/usePreloadedTab.js';
import { startInstrument, useInstrument } from '../stores/instrument.js';
import { useMatcher } from '../stores/matching.js';
import { useLatestScan, useScan } from '../stores/scans.js';

function LastResult({ latest, navigation }) {
  const { t } = useTranslation();
  const { scan } = useScan(latest);
  return (
    <>
      <Txt variant="caption">{t('Last result')}</Txt>
      <ScanRow scan={scan} onPress={() => navigation.navigate(Routes.result, { scan })} />
    </>
  );
}

export default function ScanScreen({ navigation }) {
  const { adapter, activity } = useInstrument();
  const latest = useLatestScan();
  useEffect(startInstrument, []);
  usePreloadedTab(Routes.history);
  // The user is waiting for the instrument anyway.
  useMatcher(activity !== 'idle');

  return (
    <Page>
      <InstrumentStatus />
      <ScanButton large />
      {!isBluetoothBlocked(adapter) && (
        <>
          <AveragingProgress />
          <ReadingCountPicker />
          {latest && <LastResult latest={latest} navigation={navigation} />}
          <DemoLink />
        </>
      )}
    </Page>
  );
}
