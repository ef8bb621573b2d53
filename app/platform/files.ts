import {fromByteArray} from 'base64-js';
import {randomUUID} from 'expo-crypto';
import {Directory, File, FileMode, Paths, type FileHandle} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

import type {FileService, FileWriter} from '@typings/platform/files';

const PRIVATE_DIRECTORY_NAME = 'private';

function getPrivateFile(path: string) {
    return new File(Paths.document, PRIVATE_DIRECTORY_NAME, path);
}

function getPrivateDirectory(path: string) {
    return new Directory(Paths.document, PRIVATE_DIRECTORY_NAME, path);
}

function createParentDirectory(file: File) {
    file.parentDirectory.create({intermediates: true, idempotent: true});
}

async function deleteIfPresent(entry: File | Directory) {
    if (entry.exists) {
        entry.delete();
    }
}

async function runWithHandle<Value>(path: string, mode: FileMode, operation: (handle: FileHandle) => Value) {
    const handle = getPrivateFile(path).open(mode);
    try {
        return operation(handle);
    } finally {
        handle.close();
    }
}

async function createWriter(path: string): Promise<FileWriter> {
    // `move` changes the URI of its File object, so each step creates its own object.
    const partialPath = `${path}.${randomUUID()}.partial`;
    getPrivateFile(partialPath).create({intermediates: true});

    return {
        // On a full iPhone, `File.write` with `append` raises an Objective-C exception. A handle throws an error.
        write: (bytes) => runWithHandle(partialPath, FileMode.Append, (handle) => handle.writeBytes(bytes)),
        commit: () => getPrivateFile(partialPath).move(getPrivateFile(path), {overwrite: true}),
        discard: () => deleteIfPresent(getPrivateFile(partialPath)),
    };
}

function readBase64(path: string, begin: number, end: number) {
    return runWithHandle(path, FileMode.ReadOnly, (handle) => {
        handle.offset = begin;
        return fromByteArray(handle.readBytes(end - begin));
    });
}

export const files: FileService = {
    async importFile(temporaryUri, path) {
        const destination = getPrivateFile(path);
        createParentDirectory(destination);
        await new File(temporaryUri).move(destination);
    },
    createWriter,
    getUri: async (path) => getPrivateFile(path).uri,
    getByteCount: async (uri) => new File(uri).size,
    getFreeByteCount: async () => Paths.availableDiskSpace,
    hasFile: async (path) => getPrivateFile(path).exists,
    readText: (path) => getPrivateFile(path).text(),
    readBase64,
    async listDirectory(path) {
        const directory = getPrivateDirectory(path);
        return directory.exists ? directory.list().map(({name}) => name) : [];
    },
    async shareFile(path, {fileName, mimeType}) {
        // The library leaves [, ], | and ^ in a path segment unescaped, and Android refuses such a URI.
        const source = getPrivateFile(path);
        const namedCopy = new File(`${source.parentDirectory.uri}/shared/${encodeURIComponent(fileName)}`);
        createParentDirectory(namedCopy);

        // The copy outlives the call, because on Android the receiving app reads it after `shareAsync` resolves.
        await source.copy(namedCopy, {overwrite: true});
        await shareAsync(namedCopy.uri, {mimeType, dialogTitle: fileName});
    },
    deleteFile: (path) => deleteIfPresent(getPrivateFile(path)),
    deleteDirectory: (path) => deleteIfPresent(getPrivateDirectory(path)),
    deleteTemporaryFile: (uri) => deleteIfPresent(new File(uri)),
};
