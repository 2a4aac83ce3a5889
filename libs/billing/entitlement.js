import { readSetting, writeSetting } from '../database/settings.js';

const GRACE_MS = 7 * 24 * 60 * 60 * 1000;

/** The last successful check, `{ premium, expiresAt, checkedAt }`, or null. */
export const readEntitlement = (userId) => readSetting(userId, 'entitlement');

/** Keeps the billing service's answer as checked now. Nothing is kept for a non-subscriber. */
export async function cacheEntitlement(userId, { premium, expiresAt }) {
  if (!expiresAt) return null;
  const cached = { premium, expiresAt, checkedAt: new Date().toISOString() };
  await writeSetting(userId, 'entitlement', cached);
  return cached;
}

/** 'active', 'none', 'expired' or 'unchecked' (no successful check in the last 7 days). */
export function premiumStatus(cached, now = Date.now()) {
  if (!cached) return 'none';
  if (!cached.premium || Date.parse(cached.expiresAt) <= now) return 'expired';
  // A check dated in the future means that the clock was set back.
  const age = now - Date.parse(cached.checkedAt);
  return age >= 0 && age < GRACE_MS ? 'active' : 'unchecked';
}
