import {expect} from '@playwright/test';

import {test} from './support/fixtures';

test('acceptance 1: a new account signs in to an empty Inbox', async ({signIn}) => {
    const page = await signIn('new');

    await expect(page.getByText('No tasks waiting for you.')).toBeVisible();
});
