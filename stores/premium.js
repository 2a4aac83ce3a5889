import { create } from 'zustand';
import { cacheEntitlement, premiumStatus, readEntitlement } from '../libs/billing/entitlement.js';
import { createLocalBilling } from '../libs/billing/localBilling.js';
import { enqueue, JobType } from './jobs.js';
import { queueDownload, useLibraries } from './libraries.js';
import { changeRecords, useRecordsQuery } from './records.js';
import { signedInUser, useUser } from './session.js';

const CHECK_EVERY_MS = 60 * 1000;
const NOT_SUBSCRIBED = { userId: null, status: 'none', expiresAt: null };

const usePremiumStore = create(() => NOT_SUBSCRIBED);
let timer;

export const billingService = () => createLocalBilling(signedInUser());

/** `{ status, expiresAt }` for the signed-in user; status is that of premiumStatus. */
export function usePremium() {
  const user = useUser();
  return usePremiumStore((state) => (state.userId === user?.id ? state : NOT_SUBSCRIBED));
}

export const stopPremiumChecks = () => clearTimeout(timer);

function publish(userId, cached) {
  if (userId !== signedInUser()?.id) return;
  const status = premiumStatus(cached);
  usePremiumStore.setState({ userId, status, expiresAt: cached?.expiresAt ?? null });
  const untilLapse = status === 'active' ? Date.parse(cached.expiresAt) - Date.now() : Infinity;
  stopPremiumChecks();
  timer = setTimeout(checkPremium, Math.min(CHECK_EVERY_MS, untilLapse));
}

/** Asks the billing service now and from then on, and relies on the cache while that fails. */
export async function checkPremium() {
  const user = signedInUser();
  if (!user) return;
  const cached = await billingService()
    .getEntitlement()
    .then((entitlement) => cacheEntitlement(user.id, entitlement))
    .catch(() => readEntitlement(user.id))
    .catch(() => null);
  publish(user.id, cached);
}

/** Takes the answer to a purchase or restore, and fetches what it unlocks. Resolves to whether it does. */
export async function acceptEntitlement(entitlement) {
  const userId = signedInUser().id;
  publish(userId, await cacheEntitlement(userId, entitlement));
  if (!entitlement.premium) return false;
  const missing = useLibraries
    .getState()
    .libraries.filter((row) => row.premium && !row.installedVersion);
  // A premium download sends the entitlement itself.
  if (missing.length > 0) await Promise.all(missing.map(queueDownload));
  else await enqueue({ userId, type: JobType.sendEntitlement, subject: 'entitlement' });
  return true;
}

/** How the sandbox store answers: 'succeed', 'cancel' or 'fail'. */
export const useSandboxBehavior = () =>
  useRecordsQuery('billingBehavior', billingService().sandbox.getBehavior).data;

const changeSandbox = (change) => changeRecords(change).then(checkPremium);

export const setSandboxBehavior = (behavior) =>
  changeSandbox(() => billingService().sandbox.setBehavior(behavior));

export const expireSandboxSubscription = () => changeSandbox(billingService().sandbox.expire);
