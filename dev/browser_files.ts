import type {FileService} from '@typings/platform/files';
import type {UploadFile} from '@typings/platform/uploads';

const openCache = () => caches.open('paraph-files');

async function readBlob(uri: string) {
    return (await fetch(uri)).blob();
}

/** Keeps files in the Cache API, so that they survive a reload. URIs are object URLs. */
export const browserFiles: FileService = {
    async importFile(temporaryUri, path) {
        await (await openCache()).put(`/${path}`, new Response(await readBlob(temporaryUri)));
    },
    async getUri(path) {
        const response = await (await openCache()).match(`/${path}`);
        if (!response) {
            throw new Error(`file ${path} does not exist`);
        }
        return URL.createObjectURL(await response.blob());
    },
    getByteCount: async (uri) => (await readBlob(uri)).size,
    async deleteFile(path) {
        await (await openCache()).delete(`/${path}`);
    },
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
};

export async function appendBrowserFile(body: FormData, file: UploadFile) {
    body.append(file.fieldName, await readBlob(file.uri));
}
