import pLimit from 'p-limit';
import { fetchAccount, putEntitlement } from '../../network/account.js';
import { changeLedger, entitlementIn, readLedger, withServerCopy } from './ledger.js';

// A download sends the entitlement too, and an older one must not arrive after a newer.
const inTurn = pLimit(1);

/** Brings the server's copy of the subscription into the ledger. Resolves to the entitlement. */
export async function mergeServerCopy(userId) {
  const user = await fetchAccount(userId);
  return entitlementIn(await changeLedger(userId, (ledger) => withServerCopy(ledger, user)));
}

/** Makes the ledger and the server agree. The merge is stored first, so a repeat adds no days. */
export const sendEntitlement = ({ userId }) =>
  inTurn(async () => {
    if ((await readLedger(userId)).endUnsent) {
      await putEntitlement(userId, { premium: false, expiresAt: null });
      await changeLedger(userId, (ledger) => ({ ...ledger, endUnsent: false }));
    }
    await putEntitlement(userId, await mergeServerCopy(userId));
  });
