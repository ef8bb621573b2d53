const MAX_MARGIN_LINE_COUNT = 3;
const MAX_MARGIN_LINE_LENGTH = 150;
const PAGE_NUMBER_KEY = '<page number>';

const PAGE_LABEL = /(?<!\p{L})(page|сторінка|стор\.|аркуш) ?\d+( ?(of|з|із|\/) ?\d+)?/giu;
const BARE_PAGE_NUMBER = /^[-–— ]*(\d{1,4})( ?(of|з|із|\/) ?\d{1,4})?[-–— ]*$/;

/** Returns a key that is equal for one header on different pages. Other numbers stay, so table rows differ. */
function getLineKey(line: string, pageIndex: number): string {
  const bareNumber = BARE_PAGE_NUMBER.exec(line)?.[1];
  if (!bareNumber) {
    return line.replace(PAGE_LABEL, PAGE_NUMBER_KEY).trim();
  }
  const numberingOffset = Number(bareNumber) - (pageIndex + 1);
  return numberingOffset === 0 ? PAGE_NUMBER_KEY : `${PAGE_NUMBER_KEY}${numberingOffset}`;
}

/** Returns the lines at the top and at the bottom of a page, each list ordered from the edge inwards. */
function getPageMargins(lines: string[], pageIndex: number) {
  const filledLines = lines.map((line, lineIndex) => ({ line, lineIndex })).filter(({ line }) => line.trim());
  return [filledLines.slice(0, MAX_MARGIN_LINE_COUNT), filledLines.slice(-MAX_MARGIN_LINE_COUNT).reverse()].map(
    (margin) => margin.map(({ line, lineIndex }) => ({ lineIndex, key: getLineKey(line, pageIndex) })),
  );
}

/** Removes page numbers, and the headers and footers that repeat on at least half of the pages. */
export function removePageMargins(pageTexts: string[]): string[] {
  const pages = pageTexts.map((text, pageIndex) => {
    const lines = text.split('\n');
    return { lines, margins: getPageMargins(lines, pageIndex) };
  });

  const pageCountByKey = new Map([[PAGE_NUMBER_KEY, Infinity]]);
  for (const { margins } of pages) {
    for (const key of new Set(margins.flat().map((line) => line.key))) {
      pageCountByKey.set(key, (pageCountByKey.get(key) ?? 0) + 1);
    }
  }
  const minPageCount = Math.max(2, pages.length / 2);
  const isRepeated = (key: string) =>
    key.length <= MAX_MARGIN_LINE_LENGTH && (pageCountByKey.get(key) ?? 0) >= minPageCount;

  const bodyTexts = pages.map(({ lines, margins }) => {
    const removedLines = margins.flatMap((margin) => {
      const bodyIndex = margin.findIndex(({ key }) => !isRepeated(key));
      return bodyIndex === -1 ? margin : margin.slice(0, bodyIndex);
    });
    const removedIndexes = new Set(removedLines.map(({ lineIndex }) => lineIndex));
    return lines.filter((_, lineIndex) => !removedIndexes.has(lineIndex)).join('\n');
  });
  // Identical short pages consist of repeated lines only.
  return bodyTexts.some((text) => text.trim()) ? bodyTexts : pageTexts;
}
