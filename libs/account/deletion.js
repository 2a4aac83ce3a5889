import { deleteAccountOnServer } from '../../network/account.js';
import { wipeUser } from '../database/wipe.js';
import { removeExportFiles } from '../export/exportFile';
import { removeAllPhotoFiles } from '../photos/photoFiles';
import { removeToken } from '../../network/tokenStore';

/**
 * Deletes the account, and only then what the phone holds. The job goes with the records and the
 * token after them, so an app killed on the way asks the server again and finishes.
 */
export async function deleteAccount({ userId }) {
  await deleteAccountOnServer(userId);
  await removeAllPhotoFiles(userId);
  removeExportFiles(userId);
  await wipeUser(userId);
  await removeToken(userId);
}
