// Turns a table's rows into samples, for CSV files and CGATS alike.
import { t } from '../../../i18n.js';
import { assertSurface, notASurface, problemAt } from '../problem.js';
import {
  conditionsInText,
  firstStated,
  illuminantField,
  modeIn,
  observerField,
  statedLabel
} from '../statedConditions.js';
import { toNumber } from '../text.js';
import { measurementIn } from './measurement.js';
import { isSummaryLabel, mayBeSummaryLabel, summariesAmong } from './summaries.js';

const STATES_CONDITIONS = /^(illuminant|observer|light source)\b/i;
const MOST_PAIRS = 5000;

/** Calls `read` once for each text, since a column of conditions repeats itself. */
function remembering(read) {
  const known = new Map();
  return (text) => known.get(text) ?? known.set(text, read(text)).get(text);
}

function readMode(text) {
  assertSurface(text);
  if (/^(incl|excl)/i.test(text)) return /^i/i.test(text) ? 'SCI' : 'SCE';
  return modeIn(text) || text;
}

export class TableReader {
  #samples = [];
  #doubtful = [];
  #hasSummaries = false;
  #hadFullRow = false;
  #statedSinceLastColor = null;
  #illuminant = remembering(illuminantField);
  #observer = remembering(observerField);
  #statement = remembering(conditionsInText);
  #mode = remembering(readMode);

  /**
   * `stated` and `mode` come from the text around the table. `labelOf` turns a cell into a name.
   * `isOurs` says that we wrote the file, so that a row with an id is a color whatever its name.
   */
  constructor(layout, findings, { stated, mode = '', labelOf = (cell) => cell, isOurs = false }) {
    if (layout.isTransmittance && !layout.measures[0]?.bands) throw notASurface('transmittance');
    if (layout.percent) findings.scaleHint = 100;
    Object.assign(this, { layout, findings, stated, mode, labelOf, isOurs });
    const indexesOf = ({ bands, coordinates }) => bands ?? coordinates?.indexes ?? [];
    this.valueColumns = layout.pairs > 0 ? layout.roles.value : layout.measures.flatMap(indexesOf);
    this.numberColumns = layout.measures
      .flatMap(({ coordinates }) => coordinates?.indexes ?? [])
      .concat(this.valueColumns);
    this.width = Math.max(...this.numberColumns) + 1;
  }

  #field(cells, role) {
    for (const index of this.layout.roles[role] ?? []) {
      const text = this.labelOf(cells[index] ?? '');
      if (text) return text;
    }
    return '';
  }

  // A title between the rows holds for those below it.
  #leaveOut(cells, line) {
    const stated = conditionsInText(cells.filter(Boolean).join(' '));
    if (stated.illuminant || stated.observer) {
      this.stated = firstStated(stated, this.stated);
      this.#statedSinceLastColor = firstStated(stated, this.#statedSinceLastColor);
    }
    this.findings.leaveOut(line, cells.find(Boolean));
  }

  #assertWidth(cells, line) {
    // Hand-made tables leave out empty cells at a row's end. Programs that write spectra do not.
    const isRegular = this.isOurs || (this.#hadFullRow && this.valueColumns.length > 3);
    const isFull = cells.length >= this.layout.titles.length;
    this.#hadFullRow = isFull;
    if (cells.length < this.width || (isRegular && cells.length === this.width && !isFull)) {
      throw problemAt(
        line,
        t('the row has fewer cells than there are columns. It may be cut short.')
      );
    }
    if (cells.slice(this.layout.titles.length).some(Boolean)) {
      throw problemAt(
        line,
        t('the row has more cells than there are columns. Put text with a comma in quotes.')
      );
    }
  }

  hasNumbers(cells) {
    return this.numberColumns.some((index) => !Number.isNaN(toNumber(cells[index] ?? '')));
  }

  /** Reads one row of trimmed cells. */
  readRow(cells, line) {
    const field = (role) => this.#field(cells, role);
    const label = { name: field('name'), code: field('code'), id: field('id') };
    const isTrusted = this.isOurs && label.id && !isSummaryLabel(label.id);
    const labels = isTrusted ? [] : [label.name, label.code, label.id, cells[0]];
    const summary = labels.find(isSummaryLabel);
    if (summary) {
      this.#hasSummaries = true;
      return this.findings.leaveOut(line, summary);
    }
    if (
      !this.hasNumbers(cells) ||
      (!isTrusted && STATES_CONDITIONS.test(cells[0]) && !cells[this.width - 1])
    ) {
      return this.#leaveOut(cells, line);
    }
    const isOwnRow = (label.code && label.name) || this.#samples.length === 0;
    const doubt = isOwnRow ? null : labels.find(mayBeSummaryLabel);
    if (doubt && this.#hasSummaries) return this.findings.leaveOut(line, doubt);
    this.#assertWidth(cells, line);
    this.#statedSinceLastColor = null;

    if (field('quantity')) assertSurface(field('quantity'));
    const inRow = firstStated(
      this.#illuminant(field('illuminant')),
      this.#observer(field('observer')),
      this.#statement(field('statement'))
    );
    for (const measure of this.layout.measures) {
      const sample = measurementIn(cells, measure, this.layout, line);
      if (!sample) continue;
      sample.line = line;
      sample.name = label.name;
      sample.code = label.code;
      sample.id = label.id;
      sample.mode = measure.mode || this.#mode(field('mode')) || this.mode;
      sample.stated = firstStated(measure.coordinates?.stated, inRow, this.stated);
      sample.batchOf = field('batchOf');
      sample.origin = field('origin');
      if (this.isOurs) sample.date = field('date');
      sample.firstValue = sample.lab?.[0] ?? sample.xyz?.[0] ?? sample.values[0];
      if (doubt) this.#doubtful.push({ label: doubt, value: sample.firstValue, sample });
      this.#keep(sample, measure);
    }
  }

  #keep(sample, { coordinates }) {
    if (!sample.values && coordinates.hasOthers && statedLabel(coordinates.stated)) {
      this.findings.remark(
        t('The file has values under several conditions. Those for {{conditions}} were read.', {
          conditions: statedLabel(coordinates.stated)
        })
      );
    }
    if (this.layout.pairs !== 1) {
      this.#samples.push(sample);
      return this.findings.add(sample);
    }
    // With one wavelength to a row, a color goes on for as long as its labels do.
    const last = this.#samples[this.#samples.length - 1];
    const isSame = last && ['name', 'code', 'mode'].every((key) => last[key] === sample[key]);
    if (
      !isSame ||
      last.wavelengths[0] === sample.wavelengths[0] ||
      last.values.length > MOST_PAIRS
    ) {
      return this.#samples.push(sample);
    }
    last.values.push(sample.values[0]);
    last.wavelengths.push(sample.wavelengths[0]);
  }

  /** Call after the last row. `isLast` says that no other table follows. */
  finish({ isLast = true } = {}) {
    const { findings } = this;
    if (this.layout.pairs === 1) this.#samples.forEach((sample) => findings.add(sample));
    // A line under the last row can only be about the rows above it.
    if (isLast && this.#statedSinceLastColor) {
      for (const sample of this.#samples) {
        sample.stated = firstStated(sample.stated, this.#statedSinceLastColor);
      }
    }
    if (this.#doubtful.length === 0) return;
    const doubted = new Set(this.#doubtful.map(({ sample }) => sample));
    const values = this.#samples
      .filter((each) => !doubted.has(each))
      .map((each) => each.firstValue);
    const summaries = summariesAmong(this.#doubtful, values, this.#hasSummaries);
    if (summaries.length === 0) return;
    for (const { sample, label } of summaries) findings.leaveOut(sample.line, label);
    findings.samples = findings.samples.filter((sample) => !doubted.has(sample));
  }
}
