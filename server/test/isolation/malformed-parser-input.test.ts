import fc from 'fast-check';
import { expect, it } from 'vitest';

import { isValidTimeZone } from '../../src/contract/admin-input.ts';
import { parseMetadata } from '../../src/contract/field-values.ts';
import { isPhoneNumber } from '../../src/contract/phone-number.ts';
import { normalizeEmail, normalizeHost } from '../../src/contract/sign-in-input.ts';
import { parseDate, parseNumber } from '../../src/contract/value-parsers.ts';
import { extractFields } from '../../src/modules/ai/fields/extract-fields.ts';
import { selectKeySentences } from '../../src/modules/ai/summary/select-key-sentences.ts';
import { splitIntoPages } from '../../src/modules/files/readers/text-pages.ts';
import { sanitizeFileName } from '../../src/modules/files/sanitize-file-name.ts';
import { parseQuery } from '../../src/modules/search/parse-query.ts';
import { CsvError } from '../../src/text-processing/csv-error.ts';
import { findValues } from '../../src/text-processing/find-values.ts';
import { normalizeText } from '../../src/text-processing/normalize-text.ts';
import { readCsv } from '../../src/text-processing/read-csv.ts';
import { tokenizeText } from '../../src/text-processing/tokenize-text.ts';
import { buildField, CONTRACT_FIELDS } from '../factories.ts';
import { damageContent, getRunParameters, malformedText } from './malformed-values.ts';

const CSV = Buffer.from('email;name\r\nolena@example.test;"Олена ""Коваль"""\r\n');
const CSV_OPTIONS = { columns: { email: ['email'] }, requiredColumns: ['email'], encoding: 'utf-8', maxRowCount: 100 };

const valueFragment = fc.constantFrom(
  ...'0 1 12 31 000 2026 . , - / січня May грн Total Contract № ТОВ'.split(' '),
  ' ',
);
const valueText = fc.string({ unit: valueFragment, maxLength: 6 });
const anyText = fc.array(fc.oneof(malformedText, valueText), { maxLength: 5 }).map((parts) => parts.join(''));

function assertProperty(arbitrary, checkValue) {
  fc.assert(
    fc.property(arbitrary, (value) => void checkValue(value)),
    getRunParameters(200),
  );
}

const TEXT_PARSERS = {
  findValues,
  isPhoneNumber,
  isValidTimeZone,
  normalizeEmail,
  normalizeHost,
  normalizeText,
  parseDate,
  parseNumber,
  parseQuery,
  splitIntoPages,
  extractFields: (text) => extractFields([text], CONTRACT_FIELDS, text.slice(0, 20)),
  selectKeySentences: (text) => selectKeySentences([text, text]),
  'parseMetadata, as a value': (text) => parseMetadata(CONTRACT_FIELDS, { [text]: text, amount: text, signedOn: text }),
  'parseMetadata, as a field key': (text) => parseMetadata([buildField(text)], {}),
};

it.each(Object.entries(TEXT_PARSERS))('%s accepts any text', (_name, parseText) => {
  assertProperty(anyText, (text) => expect(() => parseText(text)).not.toThrow());
});

it('parseNumber returns only finite numbers', () => {
  assertProperty(anyText, (text) => expect(Number.isFinite(parseNumber(text).value ?? 0)).toBe(true));
});

it('parseDate returns only dates that exist', () => {
  const dateText = fc.tuple(fc.nat(32), fc.nat(13), fc.nat(9999)).map((parts) => parts.join('.'));

  assertProperty(dateText, (text) => {
    const { value } = parseDate(text);
    expect(value && new Date(value).toISOString().slice(0, 10)).toBe(value);
  });
});

it('tokenizeText returns only ranges inside the text', () => {
  assertProperty(anyText, (text) => {
    expect(tokenizeText(text).filter(({ start, end }) => start < 0 || start >= end || end > text.length)).toEqual([]);
  });
});

it('sanitizeFileName returns a name without separators or control characters', () => {
  assertProperty(anyText, (text) => expect(sanitizeFileName(text)).toMatch(/^[^/\\\p{Cc}]+$/u));
});

it('readCsv throws only CsvError', () => {
  assertProperty(
    fc.oneof(
      damageContent(CSV),
      anyText.map((text) => Buffer.from(`email\n${text}`)),
    ),
    (content) => {
      try {
        readCsv(content, CSV_OPTIONS);
      } catch (error) {
        expect(error).toBeInstanceOf(CsvError);
      }
    },
  );
});
