import { SaxesParser } from 'saxes';
import yauzl, { type Entry, type ZipFile } from 'yauzl';

import { MAX_UNPACKED_FILE_BYTES } from '../../../contract/limits.ts';
import { FileProblemError } from './file-reader.ts';

/** Element names arrive without their namespace prefix, which each producer chooses freely. */
interface XmlHandlers {
  onOpen?(elementName: string, attributes: Record<string, string>): void;
  onText?(text: string): void;
  onClose?(elementName: string): void;
}

export interface OfficeArchive {
  /** Returns the matching part names in numeric order: `slide2.xml` precedes `slide10.xml`. */
  findPartNames(pattern: RegExp): string[];
  /** Streams a part through a SAX parser, so memory does not grow with its size. A missing part has no events. */
  parsePart(partName: string, handlers: XmlHandlers): Promise<void>;
}

const NUMERIC_COLLATOR = new Intl.Collator('en', { numeric: true });

/** yauzl fails a stream that exceeds its declared size, so the sum of the declared sizes is a true bound. */
async function readEntries(zipFile: ZipFile): Promise<Map<string, Entry>> {
  const entries = new Map<string, Entry>();
  let unpackedBytes = 0;
  for await (const entry of zipFile.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_FILE_BYTES) {
      throw new FileProblemError('unpacked_file_too_large');
    }
    entries.set(entry.fileName, entry);
  }
  return entries;
}

async function parseEntry(zipFile: ZipFile, entry: Entry, handlers: XmlHandlers): Promise<void> {
  const removePrefix = (name: string) => name.slice(name.indexOf(':') + 1);
  const parser = new SaxesParser({ xmlns: false, position: false });
  parser.on('opentag', ({ name, attributes }) => handlers.onOpen?.(removePrefix(name), attributes));
  parser.on('text', (text) => handlers.onText?.(text));
  parser.on('cdata', (text) => handlers.onText?.(text));
  parser.on('closetag', ({ name }) => handlers.onClose?.(removePrefix(name)));

  const stream = await zipFile.openReadStreamPromise(entry);
  for await (const chunk of stream.setEncoding('utf8')) {
    parser.write(chunk);
  }
  parser.close();
}

/** Opens the ZIP container of an Office Open XML or OpenDocument file for the duration of `operation`. */
export async function withOfficeArchive<Result>(
  filePath: string,
  operation: (archive: OfficeArchive) => Promise<Result>,
): Promise<Result> {
  const zipFile = await yauzl.openPromise(filePath, { autoClose: false });
  try {
    const entries = await readEntries(zipFile);
    return await operation({
      findPartNames: (pattern) =>
        [...entries.keys()].filter((name) => pattern.test(name)).sort(NUMERIC_COLLATOR.compare),
      async parsePart(partName, handlers) {
        const entry = entries.get(partName);
        if (entry) {
          await parseEntry(zipFile, entry, handlers);
        }
      },
    });
  } finally {
    zipFile.close();
  }
}
