import {expect} from '@playwright/test';

import {createApiClient, createDocument} from './support/api';
import {executeSql} from './support/database';
import {test} from './support/fixtures';

const DUE_DELAY_MS = 8000;

test('acceptance 10: the count of an overdue filter increases when a due time passes', async ({server, signIn}) => {
    await createDocument(await createApiClient(server, 'member'));
    const page = await signIn('director');
    await page.getByTestId('tab_bar.search.tab').click();
    await page.getByTestId('criteria.overdueOnly.chip').click();
    await page.getByTestId('search.save_filter.button').click();
    await page.getByTestId('edit_filter.name.input').fill('Overdue');
    await page.getByTestId('edit_filter.save.button').click();
    await expect(page.getByTestId('edit_filter.screen')).toBeHidden();

    await executeSql(server, `UPDATE tasks SET due_at = now() + interval '${DUE_DELAY_MS} milliseconds'`);
    await page.getByTestId('search.reset.button').click();

    await expect(page.getByTestId('filter.count')).toHaveText('0');
    await expect(page.getByTestId('filter.count')).toHaveText('1', {timeout: 2 * DUE_DELAY_MS});
});
