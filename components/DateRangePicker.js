import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ALL_DATES, isReversed, lastDays } from '../libs/text/dates.js';
import DayField from './DayField';
import Inline from './Inline.js';
import Notice from './Notice.js';
import Segmented from './Segmented.js';
import Txt from './Txt.js';

const PRESETS = {
  all: () => ALL_DATES,
  today: () => lastDays(1),
  week: () => lastDays(7),
  custom: () => lastDays(30)
};

/** Picks a range of days `{ from, to }`. It starts on all dates. */
export default function DateRangePicker({ value, onChange }) {
  const { t } = useTranslation();
  const [preset, setPreset] = useState('all');
  return (
    <>
      <Segmented
        label={t('Dates')}
        options={[
          ['all', t('All dates')],
          ['today', t('Today')],
          ['week', t('7 days')],
          ['custom', t('Custom')]
        ]}
        value={preset}
        onChange={(picked) => {
          setPreset(picked);
          onChange(PRESETS[picked]());
        }}
      />
      {preset === 'custom' && (
        <Inline>
          {Object.entries({ from: t('From'), to: t('To') }).map(([end, label]) => (
            <View key={end} style={styles.end}>
              <Txt variant="caption">{label}</Txt>
              <DayField
                label={label}
                value={value[end]}
                onChange={(day) => onChange({ ...value, [end]: day })}
              />
            </View>
          ))}
        </Inline>
      )}
      {isReversed(value) && <Notice error>{t('The first day is after the last day.')}</Notice>}
    </>
  );
}

const styles = StyleSheet.create({ end: { flex: 1 } });
