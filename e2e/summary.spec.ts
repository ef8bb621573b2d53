import {expect} from '@playwright/test';

import {createApiClient} from './support/api';
import {test} from './support/fixtures';
import {uploadLongContract} from './support/long_contract';
import {openTask} from './support/tasks';

async function pressSummarise(page) {
    const responsePromise = page.waitForResponse((response) => (
        response.url().endsWith('/ai/summary') && response.request().method() === 'POST'
    ));
    await page.getByRole('button', {name: 'Summarise'}).click();
    const response = await responsePromise;
    await expect(page.getByTestId('document_detail.summary.panel')).toContainText('UAH 1,248,500.00');
    return {status: response.status(), version: (await response.json()).version};
}

test('acceptance 11: a summary is reused until a new version is saved', async ({browser, server, signIn}) => {
    await uploadLongContract(browser, await createApiClient(server, 'member'), 'Cable supply');
    const page = await signIn('legal');
    await openTask(page, 'Cable supply');

    expect(await pressSummarise(page)).toEqual({status: 202, version: 1});
    expect(await pressSummarise(page)).toEqual({status: 200, version: 1});

    await page.getByTestId('document_detail.edit.button').click();
    await page.getByTestId('metadata.counterparty.input').fill('Nordic Cables Ltd');
    await page.getByTestId('edit_document.save.button').click();
    await expect(page.getByTestId('document_detail.summary.panel')).toHaveCount(0);

    expect(await pressSummarise(page)).toEqual({status: 202, version: 2});
});
