import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

export const formatDay = (iso) => format(parseISO(iso), 'd MMM yyyy');
export const formatMoment = (iso) => format(parseISO(iso), 'd MMM yyyy, HH:mm');
export const formatSecond = (iso) => format(parseISO(iso), 'd MMM yyyy, HH:mm:ss');

/** A Date's local day as `yyyy-MM-dd`. */
export const dayOf = (date) => format(date, 'yyyy-MM-dd');

/** A range of local days, `yyyy-MM-dd` or null for an open end. Both ends are included. */
export const ALL_DATES = { from: null, to: null };

export const isReversed = ({ from, to }) => Boolean(from && to && from > to);

// A later year is written with a sign, which as text sorts before every other date.
const LAST_DAY = '9999-12-31';

// Where summer time skips midnight a day starts at 01:00, and the next must not.
const startOfNextDay = (date) => startOfDay(addDays(date, 1));

export const msUntilTomorrow = () => startOfNextDay(new Date()) - Date.now();

/** The ISO instants `{ start, end }` of a range of days; `end` is excluded, null is open. */
export const rangeBounds = ({ from, to }) => ({
  start: from && parseISO(from).toISOString(),
  end: to && to < LAST_DAY ? startOfNextDay(parseISO(to)).toISOString() : null
});

/** The range of `count` days that ends today. */
export const lastDays = (count, today = dayOf(new Date())) => ({
  from: dayOf(addDays(parseISO(today), 1 - count)),
  to: today
});
