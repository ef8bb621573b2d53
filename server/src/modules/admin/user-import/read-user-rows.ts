import { MAX_NAME_LENGTH, MAX_USER_CSV_ROW_COUNT } from '../../../contract/admin-input.ts';
import type { CsvEncoding } from '../../../contract/csv-encodings.ts';
import type { Department } from '../../../models/department.ts';
import type { Role } from '../../../models/role.ts';
import type { Language } from '../../../models/user.ts';
import { CsvError } from '../../../text-processing/csv-error.ts';
import { readCsv, type CsvRow, type CsvTable } from '../../../text-processing/read-csv.ts';
import { emailSchema } from '../schemas.ts';
import { createNameIndex, resolveNames, type NameIndex } from './name-index.ts';
import type { ImportProblem } from './schemas.ts';

const COLUMNS = {
  email: ['mail', 'email address', 'work email', 'пошта', 'ел. пошта', 'електронна пошта', 'робоча пошта'],
  name: ['display name', 'full name', 'ПІБ', 'повне ім’я', 'ім’я та прізвище'],
  firstName: ['given name', 'ім’я'],
  lastName: ['surname', 'прізвище'],
  roles: ['role', 'роль', 'ролі'],
  departments: ['department', 'підрозділ', 'підрозділи', 'відділ', 'відділи'],
  language: ['мова'],
};

const LANGUAGE_INDEX = createNameIndex<Language>([
  { value: 'uk', names: ['uk', 'ua', 'uk-UA', 'Ukrainian', 'українська', 'укр'] },
  { value: 'en', names: ['en', 'en-GB', 'en-US', 'English', 'англійська', 'англ'] },
]);

type Column = keyof typeof COLUMNS;
type ReportProblem = (column: Column, code: ImportProblem['code'], value?: string) => void;

export interface UserCsvFile {
  content: Buffer;
  encoding: CsvEncoding;
}

/** An attribute is undefined when its cell is empty or its column is missing. */
export interface UserRow {
  email: string;
  displayName?: string;
  roles?: string[];
  departmentIds?: string[];
  language?: Language;
}

interface Directory {
  roles: Role[];
  departments: Department[];
  existingEmails: Set<string>;
}

function createRowParser(directory: Directory) {
  const roleIndex = createNameIndex(directory.roles.map(({ key, name }) => ({ value: key, names: [key, name] })));
  const departmentIndex = createNameIndex(directory.departments.map(({ id, name }) => ({ value: id, names: [name] })));
  const seenEmails = new Set<string>();

  return ({ cells }: CsvRow<Column>, reportProblem: ReportProblem): UserRow => {
    function resolveCell<Value extends string>(column: Column, index: NameIndex<Value>): Value[] | undefined {
      const { values, problems } = resolveNames(cells.get(column) ?? '', index);
      problems.forEach(({ code, name }) => reportProblem(column, code, name));
      return values.length > 0 ? values : undefined;
    }

    const email = emailSchema.safeParse(cells.get('email')).data ?? '';
    if (!email) {
      reportProblem('email', cells.has('email') ? 'invalid_email' : 'required', cells.get('email'));
    } else if (seenEmails.has(email)) {
      reportProblem('email', 'duplicate_email', email);
    }
    seenEmails.add(email);

    const fullName = cells.get('name') ?? [cells.get('firstName'), cells.get('lastName')].join(' ');
    const displayName = fullName.replace(/\s+/g, ' ').trim();
    if (displayName.length > MAX_NAME_LENGTH) {
      reportProblem('name', 'too_long');
    } else if (!displayName && email && !directory.existingEmails.has(email)) {
      reportProblem('name', 'required');
    }

    const [language, otherLanguage] = resolveCell('language', LANGUAGE_INDEX) ?? [];
    if (otherLanguage) {
      reportProblem('language', 'ambiguous_value', cells.get('language'));
    }
    const roles = resolveCell('roles', roleIndex);
    const departmentIds = resolveCell('departments', departmentIndex);
    return { email, displayName: displayName || undefined, roles, departmentIds, language };
  };
}

function parseTable(table: CsvTable<Column>, directory: Directory) {
  const parseRow = createRowParser(directory);
  const problems: ImportProblem[] = [];
  const rows = table.rows.map((row) =>
    parseRow(row, (key, code, value = '') => {
      const column = table.columnNames.get(key) ?? key;
      problems.push({ rowNumber: row.rowNumber, column, code, value: value.slice(0, MAX_NAME_LENGTH) });
    }),
  );
  return { rows: problems.length > 0 ? [] : rows, problems, ignoredColumns: table.ignoredColumnNames };
}

/** Returns either the rows or the problems of a user CSV file. */
export function readUserRows({ content, encoding }: UserCsvFile, directory: Directory): ReturnType<typeof parseTable> {
  try {
    const table = readCsv(content, {
      columns: COLUMNS,
      requiredColumns: ['email'],
      encoding,
      maxRowCount: MAX_USER_CSV_ROW_COUNT,
    });
    return parseTable(table, directory);
  } catch (error) {
    if (error instanceof CsvError) {
      return { rows: [], problems: [{ ...error.location, code: error.code, value: '' }], ignoredColumns: [] };
    }
    throw error;
  }
}
