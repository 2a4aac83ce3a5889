import { randomUUID } from 'node:crypto';
import {
  findFormerRecords,
  forgetEmptyAccount,
  keepFormerRecords,
  proveFormerAccount,
  recordSignIn,
  rememberAccount
} from '../../../libs/account/formerAccounts.js';
import { addJob, JobType, listJobs } from '../../../libs/database/jobs.js';
import { keychain } from '../../support/native/modules.js';
import { openFreshPhone, rowCount } from '../../support/native/phone.js';
import { addEverything, everythingOf } from '../backup/support.js';

const account = (provider, email = 'ann@example.com') => ({ id: randomUUID(), email, provider });

async function signIn(user, secret, lockedOut) {
  await recordSignIn(user, secret, lockedOut?.id);
  return user;
}

async function withRecords(user, secret) {
  await signIn(user, secret);
  await addEverything(user.id);
  return user;
}

beforeEach(() => openFreshPhone());

test('the same address and password keeps every record and photo, and queues the uploads', async () => {
  const lost = await withRecords(account('password'), 'her password');
  const [records, nothing] = [await everythingOf(lost.id), await everythingOf('nobody')];
  const { id } = await signIn(account('password'), 'her password');
  expect(await findFormerRecords(id)).toMatchObject({ id: lost.id, isProven: true });
  await keepFormerRecords(id, lost.id);
  expect([await everythingOf(id), await everythingOf(lost.id)]).toEqual([records, nothing]);
  expect(await listJobs()).toMatchObject([{ userId: id }, { userId: id }]);
  expect(await findFormerRecords(id)).toBeNull();
  expect([...keychain].join()).not.toMatch(new RegExp(`${lost.id}|her password`));
});

test('another password has to be followed by the old one', async () => {
  const lost = await withRecords(account('password'), 'her password');
  const { id } = await signIn(account('password'), 'his password');
  expect(await proveFormerAccount(id, lost.id, 'a guess')).toBe(false);
  await expect(keepFormerRecords(id, lost.id)).rejects.toThrow(/someone else/);
  expect(await proveFormerAccount(id, lost.id, 'her password')).toBe(true);
  expect(await findFormerRecords(id)).toMatchObject({ isProven: true });
});

test('a user who was locked out, even since release 0.1.0, needs no old password', async () => {
  const lost = account(undefined);
  await rememberAccount(lost);
  await addEverything(lost.id);
  const { id } = await signIn(account('password'), 'a new password', lost);
  expect(await findFormerRecords(id)).toMatchObject({ isProven: true });
});

test.each([
  ['another address', ['password'], ['password', 'bob@example.com'], 'secret', null],
  ['a password at the address of a Google account', ['google'], ['password'], 'secret', null],
  ['another person at the same Google address', ['google'], ['google'], 'other', null],
  ['the same person at Google', ['google'], ['google'], 'secret', true]
])('after a lock-out, %s', async (name, first, second, secret, isProven) => {
  const earlier = await withRecords(account(...first), 'secret');
  const { id } = await signIn(account(...second), secret, earlier);
  expect((await findFormerRecords(id))?.isProven ?? null).toBe(isProven);
});

test('a deletion that a lost account could not confirm finishes on signing up again', async () => {
  const lost = await withRecords(account('password'), 'her password');
  await addJob({ userId: lost.id, type: JobType.deleteAccount, subject: lost.id });
  await signIn(account('password'), 'her password', lost);
  expect([rowCount('scans'), rowCount('jobs')]).toEqual([0, 0]);
});

test('signing out with no records leaves no address and no proof', async () => {
  const { id } = await signIn(account('password'), 'her password');
  await forgetEmptyAccount(id);
  expect([rowCount('settings'), keychain.size]).toEqual([0, 0]);
});
