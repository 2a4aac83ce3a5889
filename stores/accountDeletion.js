import { JobType } from '../libs/database/jobs.js';
import { instrument } from './instrument.js';
import { enqueue } from './jobs.js';
import { signedInUser } from './session.js';

export async function requestAccountDeletion() {
  const { id } = signedInUser();
  // An instrument that is still connecting would write itself into the emptied database.
  await instrument.disconnect();
  await enqueue({ userId: id, type: JobType.deleteAccount, subject: id });
}
