import {expect} from '@playwright/test';

export async function openScan(page) {
    await page.getByTestId('tab_bar.documents.tab').click();
    await page.getByTestId('documents.scan.button').click();
}

/** Captures `pageCount` pages with the fake camera and continues to the form. */
export async function capturePages(page, pageCount) {
    await page.getByTestId('scan.outline').waitFor();
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
        await page.getByTestId('scan.shutter.button').click();
        await expect(page.getByTestId('scan.page_count')).toContainText(String(pageNumber));
    }
    await page.getByTestId('scan.next.button').click();
    await page.getByTestId('scan.review.next.button').click();
}

export async function fillDocumentForm(page, typeName, fieldTexts) {
    await page.getByTestId('scan.type.select').click();
    await page.getByRole('radio', {name: typeName}).click();
    for (const [key, text] of Object.entries(fieldTexts)) {
        await page.getByTestId(`metadata.${key}.input`).fill(text);
    }
}

export async function scanDocument(page, typeName, fieldTexts) {
    await openScan(page);
    await capturePages(page, 3);
    await fillDocumentForm(page, typeName, fieldTexts);
    await page.getByTestId('scan.upload.button').click();
}
