import {expect} from '@playwright/test';

import {test} from './support/fixtures';
import {fillDocumentForm, openScan, scanDocument} from './support/scan';

test('acceptance 2: a scanned contract is filed by the matching rule', async ({signIn}) => {
    const page = await signIn('member');

    await scanDocument(page, 'Contract', {contractNumber: 'K-118'});

    await page.getByRole('button', {name: /^Contracts/}).click();
    await page.getByRole('button', {name: /^Key contracts/}).click();
    await page.getByRole('button', {name: /^Contract K-118/}).click();
    await expect(page.getByTestId('document_detail.heading')).toContainText('In process');
    await expect(page.getByTestId('timeline.past.step')).toContainText(/Created.*Olena Kovalenko/);
});

test('acceptance 3: a scan that matches no rule goes to the default folder', async ({signIn}) => {
    const page = await signIn('member');

    await scanDocument(page, 'Contract', {contractNumber: 'A-7'});

    await page.getByRole('button', {name: /^Contracts/}).click();
    await expect(page.getByRole('button', {name: /^Contract A-7/})).toBeVisible();
});

test('a chosen file becomes a document without camera permission', async ({signIn}) => {
    const page = await signIn('member', {previewOptions: {camera: 'denied'}});
    await openScan(page);

    const fileChooser = page.waitForEvent('filechooser');
    await page.getByTestId('scan.choose_file.button').click();
    await (await fileChooser).setFiles('e2e/support/page.jpg');
    await fillDocumentForm(page, 'Contract', {contractNumber: 'K-118'});
    await page.getByTestId('scan.upload.button').click();

    await expect(page.getByText('was filed in Key contracts.')).toBeVisible();
});

test('acceptance 12: denied camera permission is explained with a settings link', async ({signIn}) => {
    const page = await signIn('member', {previewOptions: {camera: 'denied'}});

    await openScan(page);

    await expect(page.getByText('Paraph needs the camera to scan paper documents.')).toBeVisible();
    await expect(page.getByRole('button', {name: 'Open settings'})).toBeVisible();
});
