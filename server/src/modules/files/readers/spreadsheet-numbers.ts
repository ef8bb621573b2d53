import type { OfficeArchive } from './office-archive.ts';

export type NumberFormatter = (value: number, styleIndex: number) => string;

const DAY_MS = 86_400_000;
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);
/** The serial number of 9999-12-31 in the 1904 date system. */
const MAX_DATE_SERIAL = 2_957_003;
/** Excel shows 15 significant digits and stores 17. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** The date, time and percentage formats that ECMA-376 predefines by id. */
const BUILT_IN_FORMAT_CODES = {
  9: '0%',
  10: '0.00%',
  14: 'mm-dd-yy',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  18: 'h:mm AM/PM',
  19: 'h:mm:ss AM/PM',
  20: 'h:mm',
  21: 'h:mm:ss',
  22: 'm/d/yy h:mm',
};

/** Quoted text, bracketed colours and locales, and escaped characters. */
const FORMAT_LITERAL_PATTERN = /"[^"]*"|\[[^[\]]*\]|[\\_*]./g;

async function readEpochMs(archive: OfficeArchive): Promise<number> {
  let epochMs = EPOCH_1900_MS;
  await archive.parsePart('xl/workbook.xml', {
    onOpen(elementName, { date1904 }) {
      if (elementName === 'workbookPr' && (date1904 === '1' || date1904 === 'true')) {
        epochMs = EPOCH_1904_MS;
      }
    },
  });
  return epochMs;
}

/** Returns the format code of each cell style, without its literals. */
async function readFormatCodes(archive: OfficeArchive): Promise<string[]> {
  const formatCodeById = new Map(Object.entries(BUILT_IN_FORMAT_CODES));
  const formatCodes: string[] = [];
  let isInCellStyles = false;

  await archive.parsePart('xl/styles.xml', {
    onOpen(elementName, { numFmtId = '', formatCode = '' }) {
      isInCellStyles ||= elementName === 'cellXfs';
      if (elementName === 'numFmt') {
        formatCodeById.set(numFmtId, formatCode.replace(FORMAT_LITERAL_PATTERN, ''));
      } else if (elementName === 'xf' && isInCellStyles) {
        formatCodes.push(formatCodeById.get(numFmtId) ?? '');
      }
    },
    onClose(elementName) {
      isInCellStyles &&= elementName !== 'cellXfs';
    },
  });
  return formatCodes;
}

function formatDecimal(value: number): string {
  return String(Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

/** A workbook stores dates, times and percentages as plain numbers, and only the cell style tells them apart. */
export async function createNumberFormatter(archive: OfficeArchive): Promise<NumberFormatter> {
  const epochMs = await readEpochMs(archive);
  const formatCodes = await readFormatCodes(archive);

  return (value, styleIndex) => {
    const formatCode = formatCodes[styleIndex] ?? '';
    const hasDate = /[dy]/i.test(formatCode);
    const hasTime = /h/i.test(formatCode);
    if ((hasDate || hasTime) && value >= 0 && value <= MAX_DATE_SERIAL) {
      const timestamp = new Date(epochMs + Math.round(value * DAY_MS)).toISOString();
      return `${hasDate ? timestamp.slice(0, 10) : ''} ${hasTime ? timestamp.slice(11, 16) : ''}`.trim();
    }
    return formatCode.includes('%') ? `${formatDecimal(value * 100)}%` : formatDecimal(value);
  };
}
