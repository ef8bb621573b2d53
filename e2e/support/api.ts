import {openAsBlob} from 'node:fs';

import {DEMO_HOST, waitForSignInCode} from './sign_in';

async function sendRequest(url, {method, body, accessToken = ''}) {
    const isMultipart = body instanceof FormData;
    const response = await fetch(url, {
        method,
        headers: {Authorization: `Bearer ${accessToken}`, ...(!isMultipart && {'Content-Type': 'application/json'})},
        body: isMultipart ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
        throw new Error(`${method} ${url} responded ${response.status}: ${text}`);
    }
    return text && JSON.parse(text);
}

/** Signs in over HTTP and returns `callApi(method, path, body)`, for arranging a test's data. */
export async function createApiClient(server, login) {
    const account = {host: DEMO_HOST, email: `${login}@${DEMO_HOST}`};
    const postAuth = (action, body) => sendRequest(`${server.url}/auth/${action}`, {method: 'POST', body});
    const code = await waitForSignInCode(server, account.email, () => postAuth('start', account));
    const {accessToken} = await postAuth('verify', {...account, code});
    return (method, path, body) => sendRequest(server.url + path, {method, body, accessToken});
}

/** The default is a contract in `Contracts`. */
export function buildDocumentForm(options = {}) {
    const {type = 'contract', title = 'Supply contract', metadata = {contractNumber: 'A-1'}} = options;
    const body = new FormData();
    body.append('type', type);
    body.append('title', title);
    body.append('metadata', JSON.stringify(metadata));
    return body;
}

/** Scans a document and returns `{documentId, displayId, version}`. */
export async function createDocument(callApi, options) {
    const body = buildDocumentForm(options);
    body.append('pages', await openAsBlob('e2e/support/page.jpg'));
    return callApi('POST', '/documents/scan', body);
}
