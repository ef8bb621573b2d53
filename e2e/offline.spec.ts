import {expect} from '@playwright/test';

import {createApiClient, createDocument} from './support/api';
import {test} from './support/fixtures';
import {capturePages, fillDocumentForm, openScan} from './support/scan';
import {decideTask, openTask} from './support/tasks';

/** Unlike `page.waitForResponse`, this also sees a request that completed before the call. */
function waitForCompletedRequest(page, url) {
    return page.waitForFunction((name) => performance.getEntriesByName(name).length > 0, url);
}

/** Restarts the app without a connection. A phone has the app's code installed, so only that is still served. */
async function reloadOffline(page) {
    await page.route(`${process.env.PREVIEW_URL}/**`, async (route) => route.fulfill({response: await route.fetch()}));

    // Chromium treats a fulfilled page as a public site, which needs this permission to reach a loopback server.
    await page.context().grantPermissions(['local-network-access']);
    await page.reload();
    await expect(page.getByTestId('inbox.screen')).toContainText('No connection.');
}

test('an offline scan survives a reload and is filed once', async ({signIn, server}) => {
    const page = await signIn('member');
    await waitForCompletedRequest(page, `${server.url}/document-types`);
    await page.context().setOffline(true);
    await openScan(page);
    await capturePages(page, 2);
    await fillDocumentForm(page, 'Contract', {contractNumber: 'K-118'});
    await page.getByTestId('scan.upload.button').click();
    await expect(page.getByTestId('documents.screen').getByTestId('header.outbox.button')).toBeVisible();

    await reloadOffline(page);
    await page.getByTestId('header.outbox.button').click();
    await expect(page.getByTestId('outbox.item.row')).toContainText('Scan, 2 pages');
    await page.context().setOffline(false);

    await expect(page.getByText('Everything is sent')).toBeVisible();
    const callApi = await createApiClient(server, 'member');
    expect((await callApi('GET', '/documents')).items).toMatchObject([{contractNumber: 'K-118', pageCount: 2}]);
});

test('an offline approval of a task that was never opened survives a reload', async ({signIn, server}) => {
    const callApi = await createApiClient(server, 'member');
    const {documentId} = await createDocument(callApi, {title: 'Cable supply'});
    const page = await signIn('legal');
    await page.waitForFunction((id) => Object.keys(localStorage).some((key) => key.endsWith(id)), documentId);
    await page.context().setOffline(true);
    await openTask(page, 'Cable supply');
    await decideTask(page, 'approve', 'Approved on the train');
    await expect(page.getByTestId('task_sheet')).toBeHidden();

    await reloadOffline(page);
    await expect(page.getByTestId('inbox.task.row')).toContainText('Pending');
    await page.context().setOffline(false);

    await expect(page.getByText('No tasks waiting for you.')).toBeVisible();
    const {movementEvents} = await callApi('GET', `/documents/${documentId}`);
    expect(movementEvents).toMatchObject([{action: 'created'}, {action: 'approved', note: 'Approved on the train'}]);
});
