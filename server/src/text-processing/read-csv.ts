import { isAscii, isUtf8 } from 'node:buffer';

import { CsvError as ParserError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';

import type { CsvEncoding } from '../contract/csv-encodings.ts';
import { ApiError } from '../errors.ts';
import { CsvError } from './csv-error.ts';
import { normalizeText } from './normalize-text.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
const MAX_COLUMN_COUNT = 500;

/** What a decoder produces from bytes of another encoding: the replacement character, NUL and C1 controls. */
const UNDECODABLE_CHARACTER = /[\uFFFD\0\x80-\x9F]/;

interface CsvOptions<Key extends string> {
  /** The accepted header texts of each column. The key itself is accepted too. */
  columns: Record<Key, string[]>;
  requiredColumns: NoInfer<Key>[];
  encoding: CsvEncoding;
  /** Counts the rows below the header, except the empty ones at the end of the file. */
  maxRowCount: number;
}

export interface CsvRow<Key extends string> {
  /** As a spreadsheet shows it: title rows and empty rows count, and a line break inside a cell does not. */
  rowNumber: number;
  /** The trimmed text of the non-empty cells. */
  cells: Map<Key, string>;
}

export interface CsvTable<Key extends string> {
  /** The header text, as the file spells it, of each recognised column. */
  columnNames: Map<Key, string>;
  ignoredColumnNames: string[];
  rows: CsvRow<Key>[];
}

type FindColumnKey<Key> = (headerText: string) => Key | undefined;

export function normalizeColumnName(name: string): string {
  return normalizeText(name).replace(/[^\p{L}\p{N}]/gu, '');
}

function createColumnLookup<Key extends string>(columns: Record<Key, string[]>): FindColumnKey<Key> {
  const keys = Object.keys(columns) as Key[];
  const keysByName = new Map(
    keys.flatMap((key) => [key, ...columns[key]].map((name) => [normalizeColumnName(name), key])),
  );
  keysByName.delete('');
  return (headerText) => keysByName.get(normalizeColumnName(headerText));
}

/** Finds the first of the leading records that has the most recognised column names. */
function findHeader<Key>(records: string[][], findColumnKey: FindColumnKey<Key>) {
  const columnCounts = records
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .map((record) => new Set(record.slice(0, MAX_COLUMN_COUNT).map(findColumnKey).filter(Boolean)).size);
  const columnCount = Math.max(0, ...columnCounts);
  return { columnCount, headerIndex: Math.max(0, columnCounts.indexOf(columnCount)) };
}

/** Selects by the header row alone, because titles and values can contain any of the delimiters. */
function selectDelimiter<Key>(text: string, findColumnKey: FindColumnKey<Key>): string | undefined {
  const lines = text.split(/\r\n|\r|\n/, MAX_HEADER_ROW_NUMBER);
  const columnCounts = DELIMITERS.map((delimiter) => {
    const records = lines.map((line) => line.split(delimiter));
    return findHeader(records, findColumnKey).columnCount;
  });
  return DELIMITERS[columnCounts.indexOf(Math.max(...columnCounts))];
}

/** A spreadsheet with formatted columns saves up to a million empty rows after the data. */
function removeTrailingEmptyRows(text: string, delimiter: string | undefined): string {
  let length = text.length;
  while (length > 0 && [delimiter, '\r', '\n'].includes(text[length - 1])) {
    length -= 1;
  }
  return text.slice(0, length);
}

function parseRecords(text: string, delimiter: string | undefined, maxRecordCount: number): string[][] {
  try {
    return parse(removeTrailingEmptyRows(text, delimiter), {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      to: maxRecordCount,
    });
  } catch (error) {
    if (!(error instanceof ParserError)) {
      throw error;
    }
    const location = { rowNumber: Number(error.records) + 1, column: String(Number(error.index) + 1) };
    throw new CsvError('invalid_quote', location);
  }
}

function assertEncodingMatches(content: Buffer, encoding: CsvEncoding, records: string[][]): void {
  // A single-byte decoder accepts any input, so UTF-8 content must be recognised by its own structure.
  const isUndeclaredUtf8 = encoding !== 'utf-8' && isUtf8(content) && !isAscii(content);
  const invalidCharacter = isUndeclaredUtf8 ? /\P{ASCII}/u : UNDECODABLE_CHARACTER;

  for (const [rowIndex, record] of records.entries()) {
    const columnIndex = record.findIndex((cell) => invalidCharacter.test(cell));
    if (columnIndex !== -1) {
      throw new CsvError('wrong_encoding', { rowNumber: rowIndex + 1, column: String(columnIndex + 1) });
    }
  }
}

function mapColumnNames<Key>(header: string[], keys: (Key | undefined)[], rowNumber: number): Map<Key, string> {
  const columnNames = new Map<Key, string>();
  for (const [columnIndex, column] of header.entries()) {
    const key = keys[columnIndex];
    if (key && columnNames.has(key)) {
      throw new CsvError('duplicate_column', { rowNumber, column });
    }
    if (key) {
      columnNames.set(key, column);
    }
  }
  return columnNames;
}

function buildRow<Key extends string>(record: string[], keys: (Key | undefined)[], rowNumber: number): CsvRow<Key> {
  const cells = new Map<Key, string>();
  for (const [columnIndex, cell] of record.entries()) {
    const [key, text] = [keys[columnIndex], cell.trim()];
    if (text && columnIndex >= keys.length) {
      throw new CsvError('extra_cell', { rowNumber, column: String(columnIndex + 1) });
    }
    if (text && key) {
      cells.set(key, text);
    }
  }
  return { rowNumber, cells };
}

/**
 * Reads a CSV file as spreadsheets save it: with any common delimiter or line ending, a byte order mark, a title above
 * the header, empty rows, and header names in any letter case. Throws `CsvError` for the first structural fault.
 */
export function readCsv<Key extends string>(content: Buffer, options: CsvOptions<Key>): CsvTable<Key> {
  const { maxRowCount } = options;
  const findColumnKey = createColumnLookup(options.columns);
  // The TextDecoder of Node 20 reads windows-1252 as Latin-1, which has no €, ’ or dashes.
  const text = iconv.decode(content, options.encoding).normalize('NFC');
  const records = parseRecords(text, selectDelimiter(text, findColumnKey), MAX_HEADER_ROW_NUMBER + maxRowCount + 1);
  assertEncodingMatches(content, options.encoding, records);

  const { headerIndex } = findHeader(records, findColumnKey);
  const headerRowNumber = headerIndex + 1;
  if (records.length - headerRowNumber > maxRowCount) {
    throw new ApiError('csv_too_large', `the CSV file must have at most ${maxRowCount} rows`, { maxRowCount });
  }
  const header = records[headerIndex]?.slice(0, MAX_COLUMN_COUNT) ?? [];
  const keys = header.map(findColumnKey);
  const columnNames = mapColumnNames(header, keys, headerRowNumber);
  const missingColumn = options.requiredColumns.find((key) => !columnNames.has(key));
  if (missingColumn) {
    throw new CsvError('missing_column', { rowNumber: headerRowNumber, column: missingColumn });
  }

  return {
    columnNames,
    ignoredColumnNames: header.filter((name) => name && !findColumnKey(name)),
    rows: records
      .slice(headerRowNumber)
      .map((record, index) => buildRow(record, keys, headerRowNumber + index + 1))
      .filter((row) => row.cells.size > 0),
  };
}
