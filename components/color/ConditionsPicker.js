import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ILLUMINANTS, OBSERVERS } from '../../libs/color/index.js';
import Inline from '../ui/Inline.js';
import Segmented from '../ui/Segmented.js';

/** Picks `{ illuminant, observer }`. `onChange` gets both. */
export default function ConditionsPicker({ value: { illuminant, observer }, onChange, disabled }) {
  const { t } = useTranslation();
  return (
    <Inline wrap>
      <Segmented
        label={t('Illuminant')}
        options={ILLUMINANTS.map((name) => [name, name])}
        value={illuminant}
        onChange={(picked) => onChange({ illuminant: picked, observer })}
        disabled={disabled}
        style={styles.illuminants}
      />
      <Segmented
        label={t('Observer')}
        options={OBSERVERS.map((degrees) => [degrees, `${degrees}°`])}
        value={observer}
        onChange={(picked) => onChange({ illuminant, observer: picked })}
        disabled={disabled}
        style={styles.observers}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  illuminants: { flexGrow: 2 },
  observers: { flexGrow: 1 }
});
