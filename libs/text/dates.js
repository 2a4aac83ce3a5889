import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const formatDay = (iso) => format(parseISO(iso), 'd MMM yyyy');
export const formatMoment = (iso) => format(parseISO(iso), 'd MMM yyyy, HH:mm');

/** A Date's local day as `yyyy-MM-dd`. */
export const dayOf = (date) => format(date, 'yyyy-MM-dd');

/** A range of local days, `yyyy-MM-dd` or null for an open end. Both ends are included. */
export const ALL_DATES = { from: null, to: null };

export const isReversed = ({ from, to }) => Boolean(from && to && from > to);

/** The ISO instants `{ start, end }` of a range of days; `end` is excluded, null is open. */
export const rangeBounds = ({ from, to }) => ({
  start: from && parseISO(from).toISOString(),
  end: to && addDays(parseISO(to), 1).toISOString()
});

/** The range of `count` days that ends today. */
export const lastDays = (count) => ({
  from: dayOf(addDays(new Date(), 1 - count)),
  to: dayOf(new Date())
});
