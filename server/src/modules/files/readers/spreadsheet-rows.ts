import type { OfficeArchive } from './office-archive.ts';
import { createNumberFormatter } from './spreadsheet-numbers.ts';
import type { TextBuffer } from './text-pages.ts';

export const WORKSHEET_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;

/** A cell (`c`) or a shared string (`si`). */
interface SpreadsheetItem {
  attributes: Record<string, string>;
  value: string;
}

interface ItemHandlers {
  onItem(item: SpreadsheetItem): void;
  onRowEnd?(): void;
}

const ITEM_ELEMENTS = ['c', 'si'];
const VALUE_ELEMENTS = ['v', 't'];

function parseItems(archive: OfficeArchive, partName: string, { onItem, onRowEnd }: ItemHandlers): Promise<void> {
  let item: SpreadsheetItem = { attributes: {}, value: '' };
  let isInValue = false;

  return archive.parsePart(partName, {
    onOpen(elementName, attributes) {
      isInValue = VALUE_ELEMENTS.includes(elementName);
      if (ITEM_ELEMENTS.includes(elementName)) {
        item = { attributes, value: '' };
      }
    },
    onText(text) {
      // Excel writes a carriage return as _x000D_.
      item.value += isInValue ? text.replace(/(_x000D_|[\t\r\n])+/g, ' ') : '';
    },
    onClose(elementName) {
      isInValue = false;
      if (ITEM_ELEMENTS.includes(elementName)) {
        onItem(item);
      } else if (elementName === 'row') {
        onRowEnd?.();
      }
    },
  });
}

/** Appends one line per row of each XLSX worksheet, with tabs between cells. */
export async function appendSpreadsheetRows(archive: OfficeArchive, output: TextBuffer): Promise<void> {
  const formatNumber = await createNumberFormatter(archive);
  const sharedStrings: string[] = [];
  // Accounting programs of the 1C family write this part name with a capital letter.
  for (const partName of archive.findPartNames(/^xl\/sharedStrings\.xml$/i)) {
    await parseItems(archive, partName, { onItem: ({ value }) => sharedStrings.push(value) });
  }

  function formatCell({ attributes: { t: cellType = 'n', s: styleIndex = '0' }, value }: SpreadsheetItem): string {
    switch (value && cellType) {
      case 's':
        return sharedStrings[Number(value)] ?? '';
      case 'n':
        return formatNumber(Number(value), Number(styleIndex));
      case 'b':
        return value === '1' ? 'TRUE' : 'FALSE';
      default:
        return value;
    }
  }

  for (const partName of archive.findPartNames(WORKSHEET_PATTERN)) {
    await parseItems(archive, partName, {
      onItem: (cell) => output.append(`${formatCell(cell)}\t`),
      onRowEnd: () => output.append('\n'),
    });
    output.append('\n');
  }
}
