import type { Dirent } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Hidden entries, Office lock files, and what Windows, macOS and file servers add to directories. */
const SYSTEM_NAME_PREFIXES = ['.', '~$'];
const SYSTEM_NAMES = new Set([
  'thumbs.db',
  'ehthumbs.db',
  'desktop.ini',
  '$recycle.bin',
  'system volume information',
  '__macosx',
  'icon\r',
  '@eadir',
  '#recycle',
  'lost+found',
]);

/** `ignored` entries are not documents. `failed` entries need the operator's attention. */
interface Exclusion {
  outcome: 'ignored' | 'failed';
  reason: string;
}

export interface SourceEntry {
  filePath: string;
  /** In NFC with `/` separators, so that a copy of the tree from another operating system has the same paths. */
  relativePath: string;
  exclusion?: Exclusion;
}

export interface ImportSource {
  directory: string;
  csvPath?: string;
}

function findExclusion(entry: Dirent, isMetadataCsv: boolean): Exclusion | undefined {
  const name = entry.name.toLowerCase();
  if (isMetadataCsv) {
    return { outcome: 'ignored', reason: 'the metadata CSV' };
  }
  if (SYSTEM_NAMES.has(name) || SYSTEM_NAME_PREFIXES.some((prefix) => name.startsWith(prefix))) {
    return { outcome: 'ignored', reason: 'a hidden or system file' };
  }
  if (name.includes('\uFFFD')) {
    return { outcome: 'failed', reason: 'the name is not valid UTF-8; rename it, for example with convmv' };
  }
  if (!entry.isFile() && !entry.isDirectory()) {
    return { outcome: 'failed', reason: 'not a regular file; symbolic links are not followed' };
  }
  return undefined;
}

/** Yields each file and each excluded entry in name order. It holds one listing per directory level in memory. */
export async function* walkDirectory(source: ImportSource, names: string[] = []): AsyncGenerator<SourceEntry> {
  const buildEntry = (entryNames: string[]) => ({
    filePath: path.join(source.directory, ...entryNames),
    relativePath: entryNames.join('/').normalize('NFC'),
  });

  let children: Dirent[];
  try {
    children = await readdir(path.join(source.directory, ...names), { withFileTypes: true });
  } catch (error) {
    yield { ...buildEntry(names), exclusion: { outcome: 'failed', reason: (error as Error).message } };
    return;
  }

  for (const child of children.sort((left, right) => (left.name < right.name ? -1 : 1))) {
    const childNames = [...names, child.name];
    const entry = buildEntry(childNames);
    const exclusion = findExclusion(child, entry.filePath === source.csvPath);
    if (child.isDirectory() && !exclusion) {
      yield* walkDirectory(source, childNames);
    } else {
      yield { ...entry, exclusion };
    }
  }
}

/** Yields the relative path of each file that is not excluded. */
export async function* listSourcePaths(source: ImportSource): AsyncGenerator<string> {
  for await (const { relativePath, exclusion } of walkDirectory(source)) {
    if (!exclusion) {
      yield relativePath;
    }
  }
}
