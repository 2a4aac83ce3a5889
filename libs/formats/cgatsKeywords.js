import { assertSurface, notASurface } from './problem.js';
import {
  conditionsInText,
  firstStated,
  illuminantField,
  modeIn,
  observerField
} from './statedConditions.js';
import { CREATOR } from './written.js';

const QUANTITY = /^(QUANTITY|MEAS(UREMENT)?_(TYPE|MODE|GEOMETRY)|MEDIA_TYPE|DEVICE_CLASS)$/;
const ILLUMINANT = /^(ILLUMINATION_NAME|ILLUMINANT(_NAME)?)$/;
const OBSERVER = /^OBSERVER(_ANGLE)?$/;
const DESCRIPTION = /^(#.*|(FILE_)?DESCRIPTOR|COMMENTS?|COMPUTATIONAL_PARAMETER)$/;
const ARGYLL_CONDITIONS = { illuminant: 'D50', observer: 2 };
const LONGEST_LINE = 500;
const MOST_STATEMENTS = 200;

/** What the lines before a CGATS table say about it. */
export class CgatsKeywords {
  #values = new Map();
  #explicit = [];
  #descriptions = [];

  readLine(text) {
    // Quotes and separators carry no meaning here, and spreadsheets add their own.
    const plain = text
      .slice(0, LONGEST_LINE)
      .replace(/["\t;,]+/g, ' ')
      .trim();
    const [word] = plain.split(' ', 1);
    const key = word.toUpperCase();
    const value = plain.slice(word.length).replace(/ #.*/, '').trim();
    if (!key || key === 'KEYWORD' || this.#explicit.length > MOST_STATEMENTS) return;
    this.#values.set(key, value);
    if (ILLUMINANT.test(key)) this.#explicit.push(illuminantField(value));
    else if (OBSERVER.test(key)) this.#explicit.push(observerField(value));
    else if (key === 'WEIGHTING_FUNCTION') this.#explicit.push(weightingOf(value));
    else if (this.#descriptions.length > MOST_STATEMENTS) return;
    else if (DESCRIPTION.test(key)) this.#descriptions.push(plain);
    // Alone, it names the instrument's lamp, which is not the illuminant of the Lab values.
    else if (key === 'MEASUREMENT_SOURCE' && /observer/i.test(value))
      this.#descriptions.push(value);
  }

  get isOurs() {
    return this.#values.get('ORIGINATOR') === CREATOR;
  }

  get statedRows() {
    return Number(this.#values.get('NUMBER_OF_SETS'));
  }

  #assertSurface() {
    const values = this.#values;
    for (const [key, value] of values) if (QUANTITY.test(key)) assertSurface(value);
    // IT8.7/1 is the standard for transparent targets. ArgyllCMS keeps lights in the other two.
    if (values.has('IT8.7/1')) throw notASurface('transmittance');
    const isReflective = /^reflect/i.test(values.get('MEAS_TYPE') ?? values.get('QUANTITY'));
    if (values.has('CCSS') || (values.has('SPECT') && !isReflective)) throw notASurface('light');
  }

  /** The options for this table's TableReader. Throws if it holds no surface's colors. */
  describe(findings) {
    this.#assertSurface();
    const values = this.#values;
    const isArgyll = values.has('CTI3');
    const norm = Number(values.get('SPECTRAL_NORM'));
    if (norm === 1 || norm === 100) findings.scaleHint = norm;
    else if (isArgyll || this.isOurs) findings.scaleHint = 100;
    const described = isArgyll ? ARGYLL_CONDITIONS : conditionsInText(...this.#descriptions);
    const modes = ['MEASUREMENT_SOURCE', 'MEASUREMENT_CONDITION', 'MEASUREMENT_GEOMETRY'];
    return {
      stated: firstStated(...this.#explicit, described),
      mode: modeIn(modes.map((key) => values.get(key)).join(' ')),
      isOurs: this.isOurs
    };
  }
}

function weightingOf(value) {
  const [, half, name] = /^(ILLUMINANT|OBSERVER)[ :=]+(.*)/i.exec(value) ?? [];
  if (!half) return conditionsInText(value);
  return /^I/i.test(half) ? illuminantField(name) : observerField(name);
}
