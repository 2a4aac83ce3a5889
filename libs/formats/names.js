import { t } from '../../i18n.js';
import { problemAt } from './problem.js';

// What is left of bytes that are not UTF-8.
const GARBLED = /[\uFFFD\0]/;

/** Gives each sample a `name` and a `code`. Equal names of different modes get their mode. */
export function nameSamples(samples) {
  const modes = new Map();
  samples.forEach((sample, index) => {
    sample.code ??= '';
    sample.name ||= sample.code || sample.id || String(index + 1);
    if (GARBLED.test(`${sample.name}${sample.code}${sample.batchOf ?? ''}`)) {
      throw problemAt(
        sample.line,
        t('a name is not UTF-8 text. Save the file as UTF-8 (in Excel, "CSV UTF-8").')
      );
    }
    const mode = sample.mode ?? '';
    if (!modes.has(sample.name)) modes.set(sample.name, mode);
    else if (modes.get(sample.name) !== mode) modes.set(sample.name, null);
  });

  const withMode = (name, mode) =>
    mode && modes.get(name) === null && !GARBLED.test(mode) ? `${name} (${mode})` : name;
  const standards = new Set();
  for (const sample of samples) {
    sample.name = withMode(sample.name, sample.mode);
    if (!sample.batchOf) standards.add(sample.name);
    else if (standards.has(withMode(sample.batchOf, sample.mode))) {
      sample.batchOf = withMode(sample.batchOf, sample.mode);
    }
  }
}
