import { useMemo, useState } from 'react';
import { ALL_DATES, lastDays } from '../libs/text/dates.js';
import { useToday } from './useToday.js';

const presetsOn = (today) => ({
  all: ALL_DATES,
  today: lastDays(1, today),
  week: lastDays(7, today)
});

const presetOf = ({ from, to }, presets) =>
  Object.keys(presets).find((name) => presets[name].from === from && presets[name].to === to);

/** The state of a DateRangePicker, which starts on the `initial` range. A preset follows the day. */
export function useDateRange(initial = ALL_DATES) {
  const today = useToday();
  const presets = useMemo(() => presetsOn(today), [today]);
  const [preset, setPreset] = useState(presetOf(initial, presets) ?? 'custom');
  const [picked, setCustom] = useState(preset === 'custom' ? initial : null);
  const range = useMemo(
    () => presets[preset] ?? picked ?? lastDays(30, today),
    [presets, preset, picked, today]
  );
  return { preset, setPreset, range, setCustom };
}
