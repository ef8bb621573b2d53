import {expect} from '@playwright/test';

import {createApiClient, createDocument} from './support/api';
import {test} from './support/fixtures';
import {openTask} from './support/tasks';

test('the viewer page renders a PDF from its thumbnail', async ({server, signIn}) => {
    await createDocument(await createApiClient(server, 'member'), {title: 'Cable supply'});
    const page = await signIn('legal');
    await openTask(page, 'Cable supply');

    await page.getByRole('button', {name: 'Open page 1'}).click();

    await expect(page.frameLocator('iframe').locator('.pdf-page canvas')).toBeVisible();
});
