/** A refused operation. The UI translates `code` and interpolates `values`. */
export class LedgerError extends Error {
  constructor(code, values = {}) {
    super(`Ledger operation refused: code=${code}, values=${JSON.stringify(values)}`);
    this.name = 'LedgerError';
    this.code = code;
    this.values = values;
  }
}
