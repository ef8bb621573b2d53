import {File, Paths} from 'expo-file-system';

import type {FileService} from '@typings/platform/files';

function getPrivateFile(path: string) {
    return new File(Paths.document, 'private', path);
}

async function deleteIfPresent(file: File) {
    if (file.exists) {
        file.delete();
    }
}

export const files: FileService = {
    async importFile(temporaryUri, path) {
        const destination = getPrivateFile(path);
        destination.parentDirectory.create({intermediates: true, idempotent: true});
        await new File(temporaryUri).move(destination);
    },
    getUri: async (path) => getPrivateFile(path).uri,
    getByteCount: async (uri) => new File(uri).size,
    deleteFile: (path) => deleteIfPresent(getPrivateFile(path)),
    deleteTemporaryFile: (uri) => deleteIfPresent(new File(uri)),
};
