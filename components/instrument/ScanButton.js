import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Size, Space } from '../../constants/theme.js';
import { instrument, useInstrument } from '../../stores/instrument.js';
import Button from '../ui/Button.js';

/** A `large` one is round, and takes the page's spare height. */
export default function ScanButton({ large = false }) {
  const { t } = useTranslation();
  const { connection, calibrated, activity } = useInstrument();
  const button = (
    <Button
      kind="filled"
      icon="colorize"
      title={t('Scan')}
      onPress={instrument.scan}
      disabled={connection !== 'connected' || !calibrated || activity === 'calibrating'}
      working={activity === 'scanning'}
      style={large && styles.round}
    />
  );
  return large ? <View style={styles.stage}>{button}</View> : button;
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: Space.s },
  round: {
    flexDirection: 'column',
    width: Size.scanButton,
    height: Size.scanButton,
    borderRadius: Size.scanButton / 2
  }
});
