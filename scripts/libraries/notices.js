import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const FROM_SRGB = 'Their Lab values are converted from published sRGB values, not measured.';
const OWNERS = 'Brand and color names belong to their owners, none of whom endorses this app.';

const NOTICES = [
  {
    title: 'House paints',
    summary: `Twelve brands come from colornerd 2.4.11, which its authors publish under the MIT licence. ${FROM_SRGB} ${OWNERS}`,
    file: 'colornerd-readme-notice.txt'
  },
  {
    title: 'Resene',
    summary: `The colors of the Resene RGB Values List, as distributed with SLIB. ${FROM_SRGB}`,
    file: 'resene.txt'
  },
  {
    title: 'Artist and hobby paints',
    summary: `23 brands come from miniature-paints 0.2.2 (MIT), which draws on the Miniature Painter Pro team's data. ${FROM_SRGB} ${OWNERS}`,
    file: 'miniature-paints.txt'
  },
  {
    title: 'Munsell papers and everyday objects',
    summary:
      'Spectra measured by Nickerson and by Vrhel et al., from Psychtoolbox (MIT, called Expat below). They also shape the computed premium atlas.',
    file: 'psychtoolbox-debian-copyright.txt'
  },
  {
    title: 'CIE samples, ColorChecker and ACES patches',
    summary:
      'The samples of CIE 224:2017, the ColorChecker as measured by Ohta, and the ACES training patches, from colour-science (BSD-3-Clause). They also shape the computed premium atlas.',
    file: 'colour-science.txt'
  }
];

/** A licence as plain text. One has a README's heading and bold words, and one quotes each line. */
const plainText = (text) =>
  text
    .replace(/^#+ /gm, '')
    .replace(/\*\*(.+?)\*\*/g, '$1')
    .replaceAll('\r', '')
    .replace(/^"(.*)"$/gm, '$1')
    .trim();

/** `[{ title, summary, text }]`: each source's credit and licence, from the folder data/libraries. */
export const readNotices = (folder) =>
  NOTICES.map(({ title, summary, file }) => ({
    title,
    summary,
    text: plainText(readFileSync(join(folder, 'licences', file), 'utf8'))
  }));
