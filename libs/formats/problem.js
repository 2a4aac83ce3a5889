import { t } from '../../i18n.js';

/** What is wrong with a file, in words for its user. An answer to `question` would mend it. */
export class FileProblem extends Error {
  constructor(message, question = null) {
    super(message);
    this.question = question;
  }
}

export const problemAt = (line, cause) =>
  new FileProblem(t('Line {{line}}: {{cause}}', { line, cause }));

export const notASurface = (kind) =>
  new FileProblem(
    kind === 'light'
      ? t('The file holds a light source or a display, not the color of a surface.')
      : t('The file holds transmittance, not the reflectance of a surface.')
  );

const LIGHT = /emiss|radian[ct]|ambient|^\W*(display|energy|power|photons)\W*$/i;
const TRANSMISSION = /transmi|transparency|absorban|%\s?T\b/i;

/** Throws where `quantity`, a file's word for what it measured, is not reflectance. */
export function assertSurface(quantity) {
  if (TRANSMISSION.test(quantity)) throw notASurface('transmittance');
  if (LIGHT.test(quantity)) throw notASurface('light');
}

/** A file's own text, cut to fit a message. */
export const excerpt = (text) => (text.length > 40 ? `${text.slice(0, 40)}…` : text);
