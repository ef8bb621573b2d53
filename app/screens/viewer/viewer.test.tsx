import '@test/native_modules';

import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';

import {cacheFileForOffline} from '@actions/remote/files';
import {signOut} from '@actions/remote/session';
import {files} from '@platform/files';
import {ViewerWebView} from '@platform/viewer_web_view';
import {buildDocumentDetail, buildPage, buildSession, buildUser} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {File, Paths} from '@test/native/expo_file_system';
import {shareAsync} from '@test/native/expo_sharing';
import {postMessage} from '@test/native/webview';
import {signInAs} from '@test/offline';
import {renderWithProviders} from '@test/render';
import {createTestRuntime} from '@test/runtime';
import {getStorableFileName} from '@utils/files';

import {ApprovalSheetScreen} from './approval_sheet';
import {ViewerScreen} from './viewer';

jest.mock('@utils/logger');
jest.mock('expo-asset', () => ({
    Asset: {fromModule: () => ({downloadAsync: async () => ({localUri: 'file:///cache/viewer.html'})})},
}));

const PREVIEW_ROUTE = 'GET /documents/:id/files/:fileId/preview';
const FILE_DIRECTORY = 'cache/document-1/file-1';
const PDF_FILE = {
    id: 'file-1',
    kind: 'main',
    fileName: 'Договір №5.pdf',
    mimeType: 'application/pdf',
    byteCount: 8,
    pageCount: 1,
    previewKind: 'pdf',
    textExtractionStatus: 'ready',
    unavailableReason: null,
};

beforeEach(async () => {
    Paths.availableDiskSpace = 10 ** 10;
    new File('file:///cache/viewer.html').create();
    await files.deleteDirectory('cache');
});

/** The viewer runs on the native wrappers of the file system and the web view. */
function buildRuntimeOptions(fileOverrides = {}, routes = {}) {
    return {
        services: {files, ViewerWebView},
        routes: {
            'GET /documents/:id': buildDocumentDetail({id: 'document-1', files: [{...PDF_FILE, ...fileOverrides}]}),
            'GET /documents/:id/file': () => new Response('%PDF-1.7'),
            'GET /documents/:id/files/:fileId/pages/:pageNumber/thumbnail': () => new Response('JPEG'),
            [PREVIEW_ROUTE]: () => new Response('%PDF-1.7'),
            ...routes,
        },
    };
}

function renderViewer(fileOverrides, routes) {
    const params = {documentId: 'document-1', fileId: 'file-1', pageNumber: 3};
    return renderWithProviders(ViewerScreen, {params, ...buildRuntimeOptions(fileOverrides, routes)});
}

async function sendPageEvent(event) {
    const webView = await screen.findByTestId('web_view');
    await fireEventAsync(webView, 'message', {nativeEvent: {data: JSON.stringify(event)}});
}

function getLastCommand() {
    return JSON.parse(postMessage.mock.lastCall[0]);
}

/** Returns a response that sends one chunk, and then calls `finishStream` with the stream's controller. */
function createPartialResponse(finishStream) {
    const start = (controller) => controller.enqueue(Buffer.from('%PDF'));
    return new Response(new ReadableStream({start, pull: finishStream}));
}

describe('ViewerScreen', () => {
    it('should open the downloaded file at the requested page', async () => {
        await renderViewer();

        await sendPageEvent({type: 'ready'});

        expect(getLastCommand()).toMatchObject({type: 'open', kind: 'pdf', byteCount: 8, pageNumber: 3});
    });

    it('should give the page the byte range that it asks for', async () => {
        await renderViewer();

        await sendPageEvent({type: 'read', requestId: 7, begin: 1, end: 4});

        expect(getLastCommand()).toEqual({type: 'chunk', requestId: 7, base64: btoa('PDF')});
    });

    it('should show the current page', async () => {
        await renderViewer();

        await sendPageEvent({type: 'pageChanged', pageNumber: 3, pageCount: 40});

        expect(screen.getByText('Page 3 of 40')).toBeOnTheScreen();
    });

    it('should refuse a navigation away from the page', async () => {
        await renderViewer();

        const {onShouldStartLoadWithRequest} = (await screen.findByTestId('web_view')).props;

        expect(onShouldStartLoadWithRequest({url: 'https://example.test/'})).toBe(false);
    });

    it('should keep the system font size from scaling the text layer', async () => {
        await renderViewer();

        expect(await screen.findByTestId('web_view')).toHaveProp('textZoom', 100);
    });

    it('should report a crash of the web view', async () => {
        await renderViewer();

        await fireEventAsync(await screen.findByTestId('web_view'), 'renderProcessGone');

        expect(screen.getByText('Could not show this file')).toBeOnTheScreen();
    });

    it('should offer a retry when the download fails', async () => {
        await renderViewer({}, {[PREVIEW_ROUTE]: new ErrorReply(500, 'internal_error')});

        expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    });

    it('should show markup in a text preview as text', async () => {
        const pages = buildPage([{pageNumber: 1, text: '<h1>Title</h1>'}]);

        await renderViewer({previewKind: 'text'}, {'GET /documents/:id/files/:fileId/pages': pages});

        expect(await screen.findByText('<h1>Title</h1>')).toBeOnTheScreen();
    });

    it.each([
        [/has a password/, {previewKind: 'none', unavailableReason: 'password_protected'}],
        [/as soon as it is ready/, {previewKind: 'text', textExtractionStatus: 'pending'}],
    ])('should explain a missing preview with %s', async (expectedText, fileOverrides) => {
        await renderViewer(fileOverrides);

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });

    it('should share the file under its own name', async () => {
        await renderViewer();

        await fireEventAsync.press(await screen.findByRole('button', {name: 'Download Договір №5.pdf'}));

        await waitFor(() => expect(decodeURIComponent(shareAsync.mock.lastCall[0])).toMatch(/\/Договір №5\.pdf$/));
    });
});

describe('cacheFileForOffline', () => {
    async function startCaching(routes) {
        const context = await createTestRuntime(buildRuntimeOptions({}, routes));
        return {...context, cacheFile: () => context.store.dispatch(cacheFileForOffline('document-1', PDF_FILE))};
    }

    it('should download a file once', async () => {
        const {server, cacheFile} = await startCaching();

        await Promise.all([cacheFile(), cacheFile()]);
        await cacheFile();

        expect(server.getRequests(PREVIEW_ROUTE)).toHaveLength(1);
    });

    it('should repeat a download after refreshing an expired token', async () => {
        const replies = [new ErrorReply(401, 'unauthenticated'), new Response('%PDF')];
        const routes = {[PREVIEW_ROUTE]: () => replies.shift(), 'POST /auth/refresh': buildSession()};
        const {cacheFile} = await startCaching(routes);

        await cacheFile();

        expect(await files.readText(`${FILE_DIRECTORY}/preview`)).toBe('%PDF');
    });

    it('should store nothing of an interrupted download', async () => {
        const reply = () => createPartialResponse((controller) => controller.error(new Error('connection reset')));
        const {cacheFile} = await startCaching({[PREVIEW_ROUTE]: reply});

        const result = await cacheFile();

        expect(result.error.code).toBe('network_error');
        expect(await files.listDirectory(FILE_DIRECTORY)).toEqual([]);
    });

    it('should store nothing of a download that ends after sign-out', async () => {
        const {server, store, cacheFile} = await startCaching();
        server.routes[PREVIEW_ROUTE] = () => createPartialResponse(async (controller) => {
            await store.dispatch(signOut());
            controller.close();
        });

        await cacheFile();

        expect(await files.hasFile(`${FILE_DIRECTORY}/preview`)).toBe(false);
    });

    it('should store nothing of a download that arrives in the session of another user', async () => {
        const {server, store, cacheFile} = await startCaching();
        server.routes[PREVIEW_ROUTE] = async () => {
            await signInAs({server, store}, buildUser({id: 'another-user'}));
            return new Response('%PDF-1.7');
        };

        await cacheFile();

        expect(await files.hasFile(`${FILE_DIRECTORY}/preview`)).toBe(false);
    });

    it('should report a full device', async () => {
        const {cacheFile} = await startCaching();
        Paths.availableDiskSpace = 0;

        expect((await cacheFile()).error.code).toBe('storage_failed');
    });
});

describe('getStorableFileName', () => {
    it.each([
        ['Договір №5.pdf', 'Договір №5.pdf'],
        ['../акт 1/2.pdf', '__акт 1_2.pdf'],
        [`${'я'.repeat(200)}.pdf`, `${'я'.repeat(125)}.pdf`],
    ])('should convert name %#', (fileName, expectedName) => {
        expect(getStorableFileName(fileName)).toBe(expectedName);
    });
});

describe('ApprovalSheetScreen', () => {
    it('should offer a retry when the download fails', async () => {
        const params = {documentId: 'document-1', displayId: 'DOC-2025-00001', version: 3};

        await renderWithProviders(ApprovalSheetScreen, {...buildRuntimeOptions(), params});

        expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    });
});
