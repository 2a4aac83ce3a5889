import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { dayOf, formatDay } from '../../libs/text/dates.js';
import Button from './Button.js';

/** Picks a local day, `yyyy-MM-dd`, with the system's picker. */
export default function DayField({ label, value, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const picker = (
    <DateTimePicker
      mode="date"
      accessibilityLabel={label}
      value={parseISO(value)}
      onDismiss={() => setOpen(false)}
      onValueChange={(event, date) => {
        setOpen(false);
        onChange(dayOf(date));
      }}
      style={styles.field}
    />
  );
  // iOS draws the picker as a field. On Android it is a dialog that opens when it mounts.
  if (Platform.OS === 'ios') return picker;
  return (
    <>
      <Button
        kind="text"
        title={formatDay(value)}
        label={`${label} ${formatDay(value)}`}
        onPress={() => setOpen(true)}
        style={styles.field}
      />
      {isOpen && picker}
    </>
  );
}

const styles = StyleSheet.create({ field: { alignSelf: 'flex-start' } });
