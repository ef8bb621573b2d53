import {createFakeFiles} from '@test/fake_files';

import {sendDownloadRequest} from './download';
import {getResourceRequest} from './rest/file_resources';
import {REQUEST_TIMEOUT_MS} from './transport';

const CONNECTION = {baseUrl: 'https://docs.example.test', headers: {}};
const REQUEST = getResourceRequest({kind: 'preview', documentId: 'document-1', fileId: 'file-1'});

function downloadResponse(response, files = createFakeFiles()) {
    const download = {...REQUEST, isCancelled: () => false, onProgress: () => undefined};
    return sendDownloadRequest({fetch: async () => response, files}, CONNECTION, download);
}

afterEach(() => jest.useRealTimers());

describe('sendDownloadRequest', () => {
    it.each([
        [{'Content-Length': '4'}, true],
        [{'Content-Length': '8'}, false],
        [{'Content-Length': '24', 'Content-Encoding': 'gzip'}, true],
    ])('should store 4 bytes received with the headers %j: %s', async (headers, expected) => {
        const files = createFakeFiles();

        await downloadResponse(new Response('%PDF', {headers}), files);

        expect(await files.hasFile(REQUEST.path)).toBe(expected);
    });

    it('should time out when a read ignores the abort', async () => {
        jest.useFakeTimers();

        const result = downloadResponse(new Response(new ReadableStream()));
        await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

        expect(await result).toEqual({error: {code: 'request_timeout'}});
    });
});
