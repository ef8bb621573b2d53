import {expect} from '@playwright/test';

import {createApiClient, createDocument} from './support/api';
import {test} from './support/fixtures';

function openFolder(page, name) {
    return page.getByTestId('documents.folder.row').getByText(name, {exact: true}).click();
}

function getDocumentRow(page, title) {
    return page.getByTestId('document.row').filter({hasText: title});
}

/** Holds the press until it takes effect. After a fixed delay, a busy browser could see the release first. */
async function startSelection(page, title) {
    await getDocumentRow(page, title).hover();
    await page.mouse.down();
    await page.getByTestId('selection.bar').waitFor();
    await page.mouse.up();
}

async function openEditForm(page, title) {
    await page.getByTestId('tab_bar.documents.tab').click();
    await openFolder(page, 'Contracts');
    await getDocumentRow(page, title).click();
    await page.getByTestId('document_detail.edit.button').click();
}

/** Files a document in `Policies`, where nobody writes, by granting write access for one move. */
async function createPolicy(server, callAsMember, title) {
    const callAsAdministrator = await createApiClient(server, 'admin');
    const {items: folders} = await callAsAdministrator('GET', '/admin/folders');
    const folder = folders.find(({name}) => name === 'Policies');
    const {documentId, version} = await createDocument(callAsMember, {type: 'letter', title, metadata: {}});

    await callAsAdministrator('PUT', `/admin/folders/${folder.id}`, {...folder, writeRoles: ['employee']});
    await callAsMember('POST', `/documents/${documentId}/move`, {version, folderId: folder.id});
    await callAsAdministrator('PUT', `/admin/folders/${folder.id}`, {...folder, version: folder.version + 1});
}

test('acceptance 6: a save with a stale version shows the message and reloads', async ({server, signIn}) => {
    const callAsLegal = await createApiClient(server, 'legal');
    const {documentId, version} = await createDocument(callAsLegal, {title: 'Cable supply'});
    const page = await signIn('member');
    await openEditForm(page, 'Cable supply');
    await page.getByTestId('metadata.amount.input').fill('1 000,20');

    // The other user's save arrives just before this one, so no live update can report it first.
    await page.route(`**/documents/${documentId}`, async (route) => {
        if (route.request().method() === 'PATCH') {
            await callAsLegal('PATCH', `/documents/${documentId}`, {version, metadata: {counterparty: 'Acme'}});
        }
        await route.continue();
    });
    const conflict = page.waitForResponse((response) => response.status() === 409);
    await page.getByTestId('edit_document.save.button').click();
    await conflict;

    await expect(page.getByText('Document changed by someone else.')).toBeVisible();
    await expect(page.getByTestId('metadata.counterparty.input')).toHaveValue('Acme');
    await expect(page.getByTestId('metadata.amount.input')).toHaveValue('1 000,20');
});

test('acceptance 8: a bulk move lists the document from a read-only folder as a failure', async ({server, signIn}) => {
    const callAsMember = await createApiClient(server, 'member');
    await createDocument(callAsMember, {title: 'Cable supply'});
    await createDocument(callAsMember, {title: 'Office lease'});
    await createPolicy(server, callAsMember, 'Travel policy');
    const page = await signIn('member');
    await page.getByTestId('tab_bar.documents.tab').click();

    await openFolder(page, 'Contracts');
    await startSelection(page, 'Cable supply');
    await getDocumentRow(page, 'Office lease').click();
    await page.getByRole('button', {name: 'All folders'}).click();
    await openFolder(page, 'Policies');
    await getDocumentRow(page, 'Travel policy').click();
    await page.getByTestId('selection.actions.button').click();
    await page.getByTestId('bulk_sheet.move.option').click();
    await page.getByTestId('move.folder.select').click();
    await page.getByRole('radio', {name: 'Letters'}).click();
    await page.getByTestId('bulk_sheet.submit.button').click();

    await expect(page.getByTestId('bulk_results.success.row')).toHaveCount(2);
    await expect(page.getByTestId('bulk_results.failure.row')).toContainText(
        /Travel policy\s*You cannot change documents in this folder\./,
    );
});
