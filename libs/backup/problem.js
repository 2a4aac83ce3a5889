import { t } from '../../i18n.js';

/** A backup that cannot be written or read. Its message is fit to show. */
export class BackupProblem extends Error {}

export const notABackup = () =>
  new BackupProblem(t('This file is not a backup made by this app, or is not complete.'));

/** `place` names the part of the file. */
export const damaged = (place, cause) =>
  new BackupProblem(t('The backup is damaged at {{place}}.', { place }), { cause });
