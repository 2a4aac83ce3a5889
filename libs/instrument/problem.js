/** A failure that the session shows as its `problem`. */
export class InstrumentProblem extends Error {
  constructor(code) {
    super(code);
    this.name = 'InstrumentProblem';
    this.code = code;
  }
}
