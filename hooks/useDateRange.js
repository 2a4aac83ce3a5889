import { useState } from 'react';
import { ALL_DATES, lastDays } from '../libs/text/dates.js';

/** The state of a DateRangePicker. A preset's `range` is worked out anew, so "today" moves on. */
export function useDateRange() {
  const [preset, setPreset] = useState('all');
  const [custom, setCustom] = useState(() => lastDays(30));
  const range = { all: ALL_DATES, today: lastDays(1), week: lastDays(7), custom }[preset];
  return { preset, setPreset, range, setCustom };
}
