import { t } from '../i18n.js';
import { PHONE } from '../libs/database/connection.js';
import { readErrorLog } from '../libs/errors/errorLog.js';
import { createExportFile } from '../libs/export/exportFile';
import { signedInUser } from './session.js';
import { showToast } from './toasts.js';

export async function shareErrorLog() {
  const log = readErrorLog();
  if (!log) return showToast(t('No error has been recorded'));
  const file = createExportFile(signedInUser()?.id ?? PHONE, 'errors.txt', 'text/plain');
  file.append(log);
  await file.share();
}
