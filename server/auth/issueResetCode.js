import { existsSync } from 'node:fs';
import { forgotPasswordSchema } from '../../libs/account/credentials.js';
import { databasePath, openDatabase } from '../database.js';
import { validate } from '../errors.js';
import { createUserStore } from '../users.js';
import { createResetCodes } from './resetCodes.js';

/** A reset code for the server's owner to pass on. The server may be running meanwhile. */
export async function issueResetCode(dataDir, typedEmail) {
  const { email } = validate(forgotPasswordSchema, { email: typedEmail });
  if (!existsSync(databasePath(dataDir))) {
    throw new Error(`There are no accounts in ${dataDir}. Set DATA_DIR as the server has it`);
  }
  const database = openDatabase(dataDir);
  try {
    const code = await createResetCodes(database, createUserStore(database)).issue(email);
    if (!code) throw new Error(`No account in ${dataDir} signs in with ${email} and a password`);
    return code;
  } finally {
    database.close();
  }
}
