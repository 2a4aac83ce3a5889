import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { fetchCatalog, fetchLibraryText } from '../../network/libraries.js';
import { sendEntitlement } from '../billing/entitlement.js';
import { installDownload } from '../database/libraries.js';
import { describeLibrary, parseLibraryFile } from './libraryFile.js';

const finalError = (message) => Object.assign(new Error(message), { final: true });

function parseAsListed(text, listed) {
  let library;
  try {
    library = parseLibraryFile(text);
  } catch (error) {
    throw finalError(`The library is malformed. ${error.message}`);
  }
  if (['id', 'version', 'premium'].some((field) => library[field] !== listed[field])) {
    throw finalError('The server sent another library than it listed');
  }
  return library;
}

/** Downloads, verifies and installs the library that a job names. Any fault installs nothing. */
export async function downloadLibrary(job, onProgress) {
  const listed = (await fetchCatalog()).find(({ id }) => id === job.subject);
  if (!listed) throw finalError('The server no longer offers this library');
  if (listed.premium) await sendEntitlement(job);

  const text = await fetchLibraryText(job.userId, listed, onProgress);
  if ((await digestStringAsync(CryptoDigestAlgorithm.SHA256, text)) !== listed.sha256) {
    throw new Error('The download was damaged');
  }
  const library = parseAsListed(text, listed);
  const description = { ...describeLibrary(library), sizeBytes: listed.sizeBytes };
  await installDownload(job.id, description, library.colors);
}
