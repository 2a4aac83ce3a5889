import { t } from '../../i18n.js';
import { fetchCatalog } from '../../network/libraries.js';
import { sendEntitlement } from '../billing/serverCopy.js';
import { installDownload } from '../database/libraries.js';
import { nextTurn } from '../files/nextTurn.js';
import { fetchLibraryFile } from './fetchFile';
import { packLibraryFile } from './packFile.js';

const finalError = (message) => Object.assign(new Error(message), { final: true });

async function packAsListed(text, listed) {
  const packed = await packLibraryFile(text).catch((error) => {
    throw finalError(t('The library is malformed. {{reason}}', { reason: error.message }));
  });
  if (['id', 'version', 'premium'].some((field) => packed.description[field] !== listed[field])) {
    throw finalError(t('The server sent another library than it listed'));
  }
  return packed;
}

/** Downloads, verifies and installs the library that a job names. Any fault installs nothing. */
export async function downloadLibrary(job, onProgress) {
  const listed = (await fetchCatalog()).find(({ id }) => id === job.subject);
  if (!listed) throw finalError(t('The server no longer offers this library'));
  if (listed.premium) await sendEntitlement(job);

  const { text, sha256 } = await fetchLibraryFile(job.userId, listed, onProgress);
  if (sha256 !== listed.sha256) throw new Error(t('The download was damaged'));
  await nextTurn();
  const { description, pages } = await packAsListed(text, listed);
  await installDownload(job.id, { ...description, sizeBytes: listed.sizeBytes }, pages);
}
