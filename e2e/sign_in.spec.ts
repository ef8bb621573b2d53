import {expect} from '@playwright/test';

import {clickButton, fillInputs} from './support/console';
import {test} from './support/fixtures';
import {submitAccount} from './support/sign_in';

const SSO_HOST = 'sso.paraph.test';

test('acceptance 1: a new account signs in to an empty Inbox', async ({signIn}) => {
    const page = await signIn('new');

    await expect(page.getByText('No tasks waiting for you.')).toBeVisible();
});

test.describe('single sign-on', () => {
    test.use({hasIdentityProvider: true});

    test('the app signs in on a retry after a cancelled login', async ({openApp}) => {
        const page = await openApp();
        const providerPage = page.frameLocator('iframe');
        await submitAccount(page, SSO_HOST, `new@${SSO_HOST}`);
        await clickButton(providerPage, 'Cancel');
        await expect(page.getByText('The sign-in was cancelled or not allowed.')).toBeVisible();

        await clickButton(page, 'Retry');
        await clickButton(providerPage, 'Sign in');

        await expect(page.getByText('No tasks waiting for you.')).toBeVisible();
    });

    test('the console opens the requested page on a retry after a cancelled login', async ({page, server}) => {
        await page.goto(`${server.url}/console/roles`);
        await fillInputs(page, {'Environment address': SSO_HOST, 'Work email': `admin@${SSO_HOST}`});
        await clickButton(page, 'Continue');
        await clickButton(page, 'Cancel');
        await expect(page.getByText('The sign-in was cancelled or not allowed.')).toBeVisible();

        await clickButton(page, 'Continue');
        await clickButton(page, 'Sign in');

        await expect(page.getByRole('heading', {level: 1})).toHaveText('Roles');
    });
});
