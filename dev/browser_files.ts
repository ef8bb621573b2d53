import {fromByteArray} from 'base64-js';

import type {FileService} from '@typings/platform/files';
import type {UploadFile} from '@typings/platform/uploads';

const openCache = () => caches.open('paraph-files');

async function readBlob(uri: string) {
    return (await fetch(uri)).blob();
}

async function readStoredBlob(path: string) {
    const response = await (await openCache()).match(`/${path}`);
    if (!response) {
        throw new Error(`file ${path} does not exist`);
    }
    return response.blob();
}

async function storeBlob(path: string, blob: Blob) {
    await (await openCache()).put(`/${path}`, new Response(blob));
}

async function deleteFile(path: string) {
    await (await openCache()).delete(`/${path}`);
}

async function listDescendantPaths(directoryPath: string) {
    const requests = await (await openCache()).keys();
    const paths = requests.map(({url}) => new URL(url).pathname.slice(1));
    return paths.filter((path) => path.startsWith(`${directoryPath}/`));
}

/** Keeps files in the Cache API, so that they survive a reload. URIs are object URLs, and sharing is a download. */
export const browserFiles: FileService = {
    importFile: async (temporaryUri, path) => storeBlob(path, await readBlob(temporaryUri)),
    async createWriter(path) {
        let chunks: BlobPart[] = [];
        return {
            async write(bytes) {
                chunks.push(bytes);
            },
            commit: () => storeBlob(path, new Blob(chunks)),
            async discard() {
                chunks = [];
            },
        };
    },
    getUri: async (path) => URL.createObjectURL(await readStoredBlob(path)),
    getByteCount: async (uri) => (await readBlob(uri)).size,
    async getFreeByteCount() {
        const {quota = Infinity, usage = 0} = await navigator.storage.estimate();
        return quota - usage;
    },
    hasFile: async (path) => await (await openCache()).match(`/${path}`) !== undefined,
    readText: async (path) => (await readStoredBlob(path)).text(),
    async readBase64(path, begin, end) {
        const range = (await readStoredBlob(path)).slice(begin, end);
        return fromByteArray(new Uint8Array(await range.arrayBuffer()));
    },
    async listDirectory(directoryPath) {
        const paths = await listDescendantPaths(directoryPath);
        return [...new Set(paths.flatMap((path) => path.slice(directoryPath.length + 1).split('/', 1)))];
    },
    async shareFile(path, {fileName, mimeType}) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([await readStoredBlob(path)], {type: mimeType}));
        link.download = fileName;
        link.click();
    },
    deleteFile,
    async deleteDirectory(path) {
        await Promise.all((await listDescendantPaths(path)).map(deleteFile));
    },
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
};

export async function appendBrowserFile(body: FormData, file: UploadFile) {
    body.append(file.fieldName, await readBlob(file.uri));
}
