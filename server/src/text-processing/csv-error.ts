export type CsvErrorCode = 'wrong_encoding' | 'missing_column' | 'duplicate_column' | 'extra_cell' | 'invalid_quote';

/** As a spreadsheet shows it: `rowNumber` starts at 1, and `column` is the header text, else the column number. */
export interface CsvLocation {
  rowNumber: number;
  column: string;
}

const DESCRIPTIONS: Record<CsvErrorCode, string> = {
  wrong_encoding: 'the text is not in the selected encoding',
  missing_column: 'the header row does not have this required column',
  duplicate_column: 'the header row has this column twice',
  extra_cell: 'the cell is outside the header columns; quote a value that contains the delimiter',
  invalid_quote: 'a quoted value is not closed correctly',
};

export class CsvError extends Error {
  constructor(
    readonly code: CsvErrorCode,
    readonly location: CsvLocation,
  ) {
    super(`row ${location.rowNumber}, column ${location.column}: ${DESCRIPTIONS[code]}`);
  }
}
