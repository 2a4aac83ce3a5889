// What a column's title means, in CSV files and CGATS alike.
import { conditionsInText, modeIn } from '../statedConditions.js';

const LONGEST_TITLE = 80;
const QUALIFIER =
  /\b(?:D ?\d\d|FL?\d\d?|CWF|TL8\d)(?:[ /,-]*(?:10|0?2)\b)?|\b(?:10|0?2) ?(?:[°º\uFFFD]|deg\w*)|\b(?:SCI|SCE|SPIN|SPEX|M[0-3])\b/gi;
// A one-letter illuminant is told from the column's own letter by its place in brackets.
const BRACKETED_LETTER = /[([] ?([ACE])(?: ?[/,] ?(10|0?2)[^)\]]*)? ?[)\]]/;

const BAND =
  /^(?:spectral|spec|spectrum|reflectance|reflexion|refl?|remission|r|nm|wl|lambda|λ)*(\d{3,4}(?:\.\d+)?)(?:nm)?r?$/;
const TRANSMITTANCE_BAND = /^(?:t|trans|transmittance|abs|absorbance)\d{3}(?:nm)?$/;
const AXIS = /^(?:cie|lab|lch|xyz|s?rgb)*([labchxyzrgsuv])(?:ab|star|value|10)?$/;

// Each role's titles, with the better ones first.
const ROLES = [
  ['name', /^name$/],
  ['name', /^(user|sample|colou?r|data|batch|trial|patch|paint|shade|product|farb)+name$/],
  [
    'name',
    /^(originalcolou?rname|name(of)?(the)?(sample|colou?r)|bezeichnung|nom|nombre|nome|naam)$/
  ],
  ['code', /^code$/],
  ['code', /^((sample|colou?r|product|item|farb)(code|no|nr|number|nummer)|sku|codigo|código)$/],
  ['label', /^(sample|colou?r|farbe|couleur|label|description|title|patch|batch|lot|shade)$/],
  ['id', /^(sampleloc|loc)$/],
  ['id', /^((sample|colou?r|patch)?id|index|no|nr|#|number)$/],
  ['illuminant', /^(ill(um(inant|ination)?)?|lightsource|lichtart)(name|1)?(angle|obs(erver)?)?$/],
  ['observer', /^(obs|observer|standardobserver|beobachter)(angle)?$/],
  [
    'mode',
    /^(((test|measur(ement|ing))?(mode|condition))|specular(component)?|spec|sc[ie]sc[ie])$/
  ],
  ['quantity', /^(quantity|(measurement|data|meas)type|refltrans)$/],
  ['batchOf', /^batchof$/],
  ['origin', /^origin$/],
  ['date', /^date$/],
  ['wavelength', /^(spectralnm|wavelengths?(nm)?|wellenlänge(nm)?|wl|nm|lambda|λ(nm)?)$/],
  ['value', /^(spectral(val|pct|dec)|reflectance|reflectancefactor)$/],
  ['statement', /illum|observ|light|condition/]
];

function bandOf(words) {
  const key = words.replace(/(\d)[.,](\d)/, '$1\0$2').replace(/[^\0\wλ]/g, '');
  const nm = Number(BAND.exec(key.replace('\0', '.'))?.[1]);
  return nm >= 200 && nm <= 2500 ? nm : null;
}

/** A wavelength in nm, where `text` is one: "400", "400 nm", "R400", "SPECTRAL_NM_400". */
export const wavelengthIn = (text) =>
  text.length > LONGEST_TITLE ? null : bandOf(text.toLowerCase().replace(/_/g, ' '));

/**
 * `{ role, rank }` for a label or a condition, `{ nm, mode, percent }` for a band,
 * `{ axis, marked, mode, stated }` for a coordinate such as L*(D65), else `{}`.
 */
export function meaningOf(title) {
  if (!title || title.length > LONGEST_TITLE) return {};
  const spaced = title.normalize('NFKC').replace(/_/g, ' ');
  const keyOf = (text) => text.toLowerCase().replace(/[\s*.:/()[\]%°º\uFFFD,-]/g, '');
  const whole = keyOf(spaced);
  const rank = whole ? ROLES.findIndex(([, titles]) => titles.test(whole)) : -1;
  const percent = /%|pct/i.test(spaced);
  if (rank >= 0) return { role: ROLES[rank][0], rank, percent };

  const letter = BRACKETED_LETTER.exec(spaced);
  const bare = spaced.replace(BRACKETED_LETTER, '').replace(QUALIFIER, '');
  const nm = wavelengthIn(bare);
  if (nm) return { nm, mode: modeIn(spaced), percent };
  if (TRANSMITTANCE_BAND.test(keyOf(bare))) return { role: 'transmittance' };
  const axis = AXIS.exec(keyOf(bare))?.[1];
  if (!axis || /^s?rgb/i.test(bare)) return {};
  const statement = letter
    ? `illuminant ${letter[1]} observer ${letter[2] ?? ''}`
    : spaced.replace(/\b(FL?\d\d?|CWF|TL8\d)\b[ /,-]*(10|0?2\b)?/i, 'illuminant $1 observer $2');
  const marked = /\*|cie|lab/i.test(spaced);
  return { axis, marked, mode: modeIn(spaced), stated: conditionsInText(statement) };
}
