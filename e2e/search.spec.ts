import {expect} from '@playwright/test';

import {createApiClient, createDocument} from './support/api';
import {executeSql} from './support/database';
import {test} from './support/fixtures';

/** Makes the task due in a few seconds and lets the app load that time. Fails if the time has passed by then. */
async function loadImminentDueTime(page, server) {
    await page.getByTestId('tab_bar.inbox.tab').click();
    await executeSql(server, 'UPDATE tasks SET due_at = now() + make_interval(secs => 5)');
    const [response] = await Promise.all([
        page.waitForResponse('**/filters'),
        page.getByTestId('tab_bar.search.tab').click(),
    ]);
    expect((await response.json()).items).toMatchObject([{nextDueAt: expect.any(String)}]);
}

test('acceptance 10: the count of an overdue filter increases when a due time passes', async ({server, signIn}) => {
    await createDocument(await createApiClient(server, 'member'));
    const page = await signIn('director');
    await page.getByTestId('tab_bar.search.tab').click();
    await page.getByTestId('criteria.overdueOnly.chip').click();
    await page.getByTestId('search.save_filter.button').click();
    await page.getByTestId('edit_filter.name.input').fill('Overdue');
    await page.getByTestId('edit_filter.save.button').click();
    await expect(page.getByTestId('edit_filter.screen')).toBeHidden();
    await page.getByTestId('search.reset.button').click();
    await expect(page.getByTestId('filter.count')).toHaveText('0');

    await expect(() => loadImminentDueTime(page, server)).toPass();

    await expect(page.getByTestId('filter.count')).toHaveText('1');
});
