/** WHATWG encoding labels. Excel's plain "CSV" format uses the Windows code page, which is 1251 for Ukrainian. */
export const CSV_ENCODINGS = ['utf-8', 'windows-1251', 'windows-1252', 'utf-16le'] as const;
export type CsvEncoding = (typeof CSV_ENCODINGS)[number];
