import type {Uploader, UploadFile} from '@typings/platform/uploads';

declare global {
    interface FormData {

        /** React Native's overload, which streams the file at `uri`. */
        append(name: string, value: {uri: string; name: string; type: string}): void;
    }
}

export async function appendNativeFile(body: FormData, file: UploadFile) {
    body.append(file.fieldName, {uri: file.uri, name: file.fieldName, type: file.mimeType});
}

/** Uses XMLHttpRequest, because expo/fetch rejects URI parts and reports no upload progress. */
export function createUploader(appendFile: typeof appendNativeFile): Uploader {
    return async ({url, headers, fields, files, signal, onProgress}) => {
        const body = new FormData();
        Object.entries(fields).forEach(([name, value]) => body.append(name, value));
        for (const file of files) {
            await appendFile(body, file);
        }

        return new Promise((resolve, reject) => {
            const request = new XMLHttpRequest();
            request.open('POST', url);
            Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
            request.upload.onprogress = ({loaded, total}) => onProgress(total > 0 ? loaded / total : 0);
            request.onload = () => resolve({status: request.status, bodyText: request.responseText});
            request.onerror = () => reject(new Error('the upload failed with a network error'));
            request.onabort = () => reject(new Error('the upload was aborted'));
            signal.addEventListener('abort', () => request.abort());
            request.send(body);
        });
    };
}
