import { deleteAccountOnServer } from '../../network/account.js';
import { clearErrorLog } from '../errors/errorLog.js';
import { eraseFromPhone } from './erase.js';
import { listFormerAccounts } from './formerAccounts.js';

/** Deletes the account, and only then what the phone holds of it and of those that it replaced. */
export async function deleteAccount({ userId }) {
  await deleteAccountOnServer(userId);
  clearErrorLog();
  for (const { id } of await listFormerAccounts(userId)) await eraseFromPhone(id);
  await eraseFromPhone(userId);
}
