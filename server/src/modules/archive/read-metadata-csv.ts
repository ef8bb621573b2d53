import { readFile, stat } from 'node:fs/promises';

import type { CsvEncoding } from '../../contract/csv-encodings.ts';
import { parseFieldValue, type Metadata } from '../../contract/field-values.ts';
import { ApiError } from '../../errors.ts';
import type { DocumentType } from '../../models/document-type.ts';
import type { User } from '../../models/user.ts';
import { normalizeColumnName, readCsv, type CsvRow } from '../../text-processing/read-csv.ts';
import type { ImportTarget } from './load-import-target.ts';
import { CELL_PROBLEM_DESCRIPTIONS, createPathParser, parseCreationTime, parseTitle } from './parse-cells.ts';
import type { CellResult } from './parse-cells.ts';
import type { ImportSource } from './walk-directory.ts';

const MAX_CSV_BYTES = 100 * 1024 * 1024;
const MAX_ROW_COUNT = 500_000;
const MAX_REPORTED_PROBLEM_COUNT = 100;
const MAX_REPORTED_VALUE_LENGTH = 200;

const DOCUMENT_COLUMNS = {
  path: ['file', 'file name', 'file path', 'шлях', 'файл', 'назва файлу', 'шлях до файлу'],
  title: ['назва', 'назва документа', 'заголовок'],
  type: ['document type', 'тип', 'тип документа'],
  created: ['created at', 'creation date', 'створено', 'дата створення'],
  owner: ['owner email', 'власник'],
};

export interface DocumentAttributes {
  documentType: DocumentType;
  owner: User;
  metadata: Metadata;
  title?: string;
  createdAt?: Date;
}

/** Returns undefined for an empty or invalid cell. */
type ParseCell = <Value>(column: string, parseText: (text: string) => CellResult<Value>) => Value | undefined;

/** Two types can use one label for different keys, so a column has the name of its header and not of a field. */
function getFieldColumn(keyOrLabel: string): string {
  return `field:${normalizeColumnName(keyOrLabel)}`;
}

function parseFields({ cells }: CsvRow<string>, { fields }: DocumentType, parseCell: ParseCell): Metadata {
  const metadata: Metadata = {};
  for (const column of [...cells.keys()].filter((key) => !(key in DOCUMENT_COLUMNS))) {
    const field =
      fields.find(({ key }) => getFieldColumn(key) === column) ??
      fields.find(({ label }) => getFieldColumn(label) === column);
    const value = parseCell(column, (text) => (field ? parseFieldValue(field, text) : { problem: 'unknown_field' }));
    if (field && value !== undefined) {
      metadata[field.key] = value;
    }
  }
  return metadata;
}

function parseAttributes(row: CsvRow<string>, target: ImportTarget, parseCell: ParseCell): DocumentAttributes {
  const rowType = parseCell('type', (text) => {
    const value = target.findDocumentType(text);
    return value ? { value } : { problem: 'unknown_type' };
  });
  const rowOwner = parseCell('owner', (text) => {
    const value = target.findUser(text);
    return value ? { value } : { problem: 'unknown_owner' };
  });
  const documentType = rowType ?? target.defaultType;
  const hasInvalidType = row.cells.has('type') && !rowType;

  return {
    documentType,
    owner: rowOwner ?? target.defaultOwner,
    title: parseCell('title', parseTitle),
    createdAt: parseCell('created', (text) => parseCreationTime(text, target.environment.timeZone)),
    metadata: hasInvalidType ? {} : parseFields(row, documentType, parseCell),
  };
}

async function readTable(csvPath: string, encoding: CsvEncoding, documentTypes: DocumentType[]) {
  const { size } = await stat(csvPath);
  if (size > MAX_CSV_BYTES) {
    throw new ApiError('csv_too_large', `the CSV file must be at most ${MAX_CSV_BYTES} bytes, received ${size}`);
  }
  const fieldNames = documentTypes.flatMap(({ fields }) => fields.flatMap(({ key, label }) => [key, label]));
  const fieldColumns = Object.fromEntries(fieldNames.map((name) => [getFieldColumn(name), [name]]));

  return readCsv<string>(await readFile(csvPath), {
    columns: { ...fieldColumns, ...DOCUMENT_COLUMNS },
    requiredColumns: ['path'],
    encoding,
    maxRowCount: MAX_ROW_COUNT,
  });
}

/** Returns the attributes of each listed file by relative path, or throws an error that lists the invalid cells. */
export async function readMetadataCsv(source: Required<ImportSource>, encoding: CsvEncoding, target: ImportTarget) {
  const { rows, columnNames, ignoredColumnNames } = await readTable(source.csvPath, encoding, target.documentTypes);
  const parsePath = await createPathParser(source);
  const attributesByPath = new Map<string, DocumentAttributes>();
  const problems: string[] = [];

  for (const row of rows) {
    const parseCell: ParseCell = (column, parseText) => {
      const text = row.cells.get(column) ?? '';
      if (!text && column !== 'path') {
        return undefined;
      }
      const result = text ? parseText(text) : { problem: 'required' as const };
      if ('value' in result) {
        return result.value;
      }
      const location = `row ${row.rowNumber}, column ${columnNames.get(column)}`;
      const value = JSON.stringify(text.slice(0, MAX_REPORTED_VALUE_LENGTH));
      problems.push(`  ${location}, value ${value}: ${CELL_PROBLEM_DESCRIPTIONS[result.problem]}`);
      return undefined;
    };
    attributesByPath.set(parseCell('path', parsePath) ?? '', parseAttributes(row, target, parseCell));
  }

  if (problems.length > 0) {
    const heading = `nothing was imported; invalid cells in the CSV file: ${problems.length}`;
    throw new ApiError('csv_invalid', [heading, ...problems.slice(0, MAX_REPORTED_PROBLEM_COUNT)].join('\n'));
  }
  return { attributesByPath, ignoredColumnNames };
}
