import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BluetoothExplainer, {
  isBluetoothBlocked
} from '../components/instrument/BluetoothExplainer.js';
import ConnectionChip from '../components/instrument/ConnectionChip.js';
import ScanRow from '../components/records/ScanRow.js';
import Button from '../components/ui/Button.js';
import Card from '../components/ui/Card.js';
import LinkRow from '../components/ui/LinkRow.js';
import Notice from '../components/ui/Notice.js';
import Page from '../components/ui/Page.js';
import Txt from '../components/ui/Txt.js';
import { Routes } from '../constants/routes.js';
import { Size, Space } from '../constants/theme.js';
import { problemLabel } from '../libs/text/instrumentLabels.js';
import { instrument, useInstrument } from '../stores/instrument.js';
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
  const { t } = useTranslation();
  const { adapter, source, connection, calibrated, activity, problem } = useInstrument();
  const latest = useLatestScan();
  const isConnected = connection === 'connected';
  // The user is waiting for the instrument anyway.
  useMatcher(activity !== 'idle');
  const openPairing = () => navigation.navigate(Routes.pairing);

  const scanButton = (
    <View style={styles.stage}>
      <Button
        kind="filled"
        icon="colorize"
        title={t('Scan')}
        onPress={instrument.scan}
        disabled={!isConnected || !calibrated || activity === 'calibrating'}
        working={activity === 'scanning'}
        style={styles.scanButton}
      />
    </View>
  );

  if (isBluetoothBlocked(adapter)) {
    return (
      <Page>
        <BluetoothExplainer />
        {scanButton}
      </Page>
    );
  }
  return (
    <Page>
      <ConnectionChip onPress={openPairing} />
      {problem && <Notice error>{problemLabel(problem)}</Notice>}
      {!isConnected && (
        <Button kind="filled" title={t('Pair an instrument')} onPress={openPairing} />
      )}
      {isConnected && !calibrated && (
        <Card>
          <Txt variant="large">{t('Place on white tile, then tap Calibrate')}</Txt>
          <Button kind="filled" title={t('Calibrate')} onPress={instrument.calibrate} />
        </Card>
      )}
      {scanButton}
      {latest && <LastResult latest={latest} navigation={navigation} />}
      {source === 'demo' && (
        <Card flush>
          <LinkRow
            icon="science"
            title={t('Demo instrument')}
            details={[t('Readings are played back, not measured')]}
            onPress={() => navigation.navigate(Routes.demo)}
          />
        </Card>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: Space.s },
  scanButton: {
    flexDirection: 'column',
    width: Size.scanButton,
    height: Size.scanButton,
    borderRadius: Size.scanButton / 2
  }
});
