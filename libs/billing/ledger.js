// The local store's record of a user's subscription, `{ expiresAt, unmergedDays, endUnsent }`.
// `unmergedDays` were bought since it was last compared with the server's copy, which another phone
// may have lengthened. `endUnsent` says that the sandbox ended it and the server has yet to hear.
import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import pLimit from 'p-limit';
import { readSetting, writeSetting } from '../database/settings.js';

const EMPTY = { expiresAt: null, unmergedDays: 0, endUnsent: false };
const inTurn = pLimit(1);

const isAhead = (time) => Date.parse(time) > Date.now();
const latestOf = (...times) => max(times.filter(Boolean)).toISOString();

export const readLedger = async (userId) => ({
  ...EMPTY,
  ...(await readSetting(userId, 'billingLedger'))
});

/** Stores `change(ledger)`, and resolves to it. */
export const changeLedger = (userId, change) =>
  inTurn(async () => {
    const before = await readLedger(userId);
    const ledger = change(before);
    if (ledger !== before) await writeSetting(userId, 'billingLedger', ledger);
    return ledger;
  });

export const entitlementIn = ({ expiresAt }) => ({ premium: isAhead(expiresAt), expiresAt });

export const withPurchase = (ledger, days) => ({
  ...ledger,
  expiresAt: addDays(latestOf(ledger.expiresAt, new Date()), days).toISOString(),
  unmergedDays: ledger.unmergedDays + days
});

/** Adds the days bought here to what the server's `user` has. The later expiry wins. */
export function withServerCopy(ledger, { entitlementPremium, entitlementExpiresAt: theirs }) {
  if (ledger.endUnsent) return ledger;
  const wasEndedEarly = !entitlementPremium && isAhead(theirs);
  if (!theirs || wasEndedEarly)
    return ledger.unmergedDays ? { ...ledger, unmergedDays: 0 } : ledger;
  return { ...EMPTY, expiresAt: latestOf(ledger.expiresAt, addDays(theirs, ledger.unmergedDays)) };
}

export const endedLedger = () => ({
  ...EMPTY,
  expiresAt: new Date().toISOString(),
  endUnsent: true
});
