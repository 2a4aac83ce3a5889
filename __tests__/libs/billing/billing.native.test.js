import { premiumStatus } from '../../../libs/billing/entitlement.js';
import { createLocalBilling, PurchaseCancelledError } from '../../../libs/billing/localBilling.js';
import { openFreshPhone } from '../../support/native/phone.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const NOTHING = { premium: false, expiresAt: null };
const billing = createLocalBilling({ id: 'me' });
const daysLeft = ({ expiresAt }) => Math.round((Date.parse(expiresAt) - Date.now()) / DAY_MS);

beforeEach(() => openFreshPhone());

test.each([
  ['monthly', 30],
  ['yearly', 365]
])('the %s plan lasts %d days, for its buyer only', async (planId, days) => {
  const entitlement = await billing.purchase(planId);
  expect([entitlement.premium, daysLeft(entitlement)]).toEqual([true, days]);
  expect(await billing.getEntitlement()).toEqual(entitlement);
  expect(await createLocalBilling({ id: 'other' }).getEntitlement()).toEqual(NOTHING);
});

test.each([
  ['cancel', PurchaseCancelledError],
  ['fail', Error]
])('a purchase set to %s changes nothing', async (behavior, error) => {
  await billing.sandbox.setBehavior(behavior);
  await expect(billing.purchase('monthly')).rejects.toBeInstanceOf(error);
  await billing.sandbox.setBehavior('succeed');
  expect(await billing.getEntitlement()).toEqual(NOTHING);
});

test.each([
  ['2027-01-07T23:59:59Z', 'active'],
  ['2027-01-08T00:00:00Z', 'unchecked'],
  ['2026-12-31T23:00:00Z', 'unchecked'],
  ['2027-02-01T00:00:00Z', 'expired']
])('checked on 1 January and paid through January, at %s it is %s', (now, status) => {
  const cached = {
    premium: true,
    checkedAt: '2027-01-01T00:00:00Z',
    expiresAt: '2027-02-01T00:00:00Z'
  };
  expect(premiumStatus(cached, Date.parse(now))).toBe(status);
});
