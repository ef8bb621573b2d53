import { expect, it } from 'vitest';

import { readCsv } from './read-csv.ts';

function readTable(content, encoding = 'utf-8') {
  return readCsv(Buffer.from(content), {
    columns: { path: ['файл'], amount: [] },
    requiredColumns: ['path'],
    maxRowCount: 10,
    encoding,
  });
}

const readCells = (...input) => readTable(...input).rows.map(({ cells }) => Object.fromEntries(cells));

it.each([
  ['commas', 'path,amount\nакт.pdf,"1,5"'],
  ['semicolons', 'path;amount\nакт.pdf;1,5'],
  ['tabs', 'path\tnote\tamount\nакт.pdf\t\t1,5'],
  ['a byte order mark', '\uFEFF"path";"amount"\n"акт.pdf";"1,5"'],
  ['mixed line endings', 'path;amount\r\nакт.pdf;1,5\n\r'],
  ['empty rows', '\n\npath;amount\n;\nакт.pdf;1,5\n;;;\n'],
  ['a title above the header', 'Archive, March, 2025\n\npath;amount\nакт.pdf;1,5'],
  ['a separator hint', 'sep=;\npath;amount\nакт.pdf;1,5'],
  ['other letter case', 'ФАЙЛ;Amount\nакт.pdf;1,5'],
  ['spaces around cells', ' path ; amount \n акт.pdf ; "1,5" '],
  ['reordered and unknown columns', 'amount;note;path\n1,5;ТОВ "Схід";акт.pdf'],
])('reads a file with %s', (_description, content) => {
  expect(readCells(content)).toEqual([{ path: 'акт.pdf', amount: '1,5' }]);
});

it.each([
  ['utf-16le', Buffer.from('\uFEFFpath\nакт.pdf', 'utf16le'), 'акт.pdf'],
  ['windows-1251', Buffer.from('path\n\xE0\xEA\xF2 \xB95.pdf', 'latin1'), 'акт №5.pdf'],
  ['windows-1252', Buffer.from('path\nO\x92Brien \x96 \x805.pdf', 'latin1'), 'O’Brien – €5.pdf'],
])('decodes %s', (encoding, content, expectedPath) => {
  expect(readCells(content, encoding)).toEqual([{ path: expectedPath }]);
});

it('numbers rows as a spreadsheet does', () => {
  const { rows } = readTable('Title\npath\n"two\nlines"\n\nb.pdf');

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([3, 5]);
});

it('does not count trailing empty rows towards maxRowCount', () => {
  expect(readCells(`path;amount\na.pdf;\n${';\r\n'.repeat(1000)}`)).toEqual([{ path: 'a.pdf' }]);
});

it('lists the columns that it ignores', () => {
  expect(readTable('path,Note,\na.pdf,x,').ignoredColumnNames).toEqual(['Note']);
});

it.each([
  ['', 'row 1, column path: the header row does not have this required column'],
  ['path,Файл', 'row 1, column Файл: the header row has this column twice'],
  ['path,amount\na.pdf,1,5', 'row 2, column 3: the cell is outside the header columns'],
  ['path,amount\n\na.pdf,"1\nb.pdf,2', 'row 3, column 2: a quoted value is not closed correctly'],
  [
    Buffer.from('amount,path\n1,\xE0\xEA\xF2.pdf', 'latin1'),
    'row 2, column 2: the text is not in the selected encoding',
  ],
])('locates fault %#', (content, expectedMessage) => {
  expect(() => readTable(content)).toThrow(expectedMessage);
});

it('refuses UTF-8 content that is declared as Windows-1251', () => {
  expect(() => readTable('path\nакт.pdf', 'windows-1251')).toThrow('row 2, column 1: the text is not in the selected');
});
