import {execFileSync} from 'node:child_process';

import {expect} from '@playwright/test';

import {createApiClient, createDocument} from './support/api';
import {
    clickButton,
    expectNoSeriousViolations,
    fillInputs,
    openConsole,
    openConsolePage,
    saveForm,
    signInToConsole,
} from './support/console';
import * as setup from './support/console_setup';
import {executeSql} from './support/database';
import {test} from './support/fixtures';
import {scanDocument} from './support/scan';
import {DEMO_HOST} from './support/sign_in';
import {decideTask, openTask} from './support/tasks';

const HOST = 'acme.test';

test.describe.configure({timeout: 240_000});

function runCreateEnvironment(server) {
    const options = ['--host', HOST, '--name', 'Acme', '--admin-email', `admin@${HOST}`, '--admin-name', 'Ada Admin'];
    execFileSync('npm', ['run', 'cli', '--prefix', 'server', '--', 'create-environment', ...options], {
        env: {...process.env, DATABASE_URL: server.config.DATABASE_URL},
    });
}

async function configureInvoices(page) {
    await setup.addRole(page, 'Clerk', 'clerk');
    await setup.addRole(page, 'Director', 'director');
    await setup.addUser(page, {name: 'Carl Clerk', email: `clerk@${HOST}`, role: 'Clerk'});
    await setup.importUsers(page, `email;name;roles;language\ndirector@${HOST};Dana Director;Director;en`);
    await setup.addFolder(page, 'Small invoices', ['Clerk', 'Director']);
    await setup.addFolder(page, 'Large invoices', ['Clerk', 'Director']);
    await setup.addInvoiceType(page, 'Small invoices');
    await setup.addAmountRule(page, '1000', 'Large invoices');
    await setup.addWorkflowStage(page, 'Payment approval', 'Director');
}

test.describe('an empty database', () => {
    test.use({isDatabaseEmpty: true});

    test('is configured in the console for a scan and an approval in the app', async ({page, server, signIn}) => {
        runCreateEnvironment(server);
        await openConsole(page, server);
        await signInToConsole(page, server, HOST, `admin@${HOST}`);
        await configureInvoices(page);

        await scanDocument(await signIn('clerk', {host: HOST}), 'Invoice', {amount: '2500'});
        const directorPage = await signIn('director', {host: HOST});
        await openTask(directorPage, 'Invoice');
        await decideTask(directorPage, 'approve');

        await expect(directorPage.getByTestId('document_detail.heading')).toContainText('Approved');
        await expect(directorPage.getByText('Large invoices')).toBeVisible();
    });
});

test('a member cannot sign in to the console', async ({page, server}) => {
    await openConsole(page, server);

    await signInToConsole(page, server, DEMO_HOST, `member@${DEMO_HOST}`);

    await expect(page.getByRole('alert')).toContainText('The console is for administrators only.');
});

test('a form keeps its input while an ended session is renewed in another tab', async ({context, page, server}) => {
    await openConsole(page, server);
    await signInToConsole(page, server, DEMO_HOST, `admin@${DEMO_HOST}`);
    await openConsolePage(page, 'Settings');
    await fillInputs(page, {'Organisation name': 'Acme'});
    await executeSql(server, 'DELETE FROM sessions');
    await clickButton(page, 'Save');

    const [signInPage] = await Promise.all([
        context.waitForEvent('page'),
        page.getByRole('link', {name: 'Open sign-in in a new tab'}).click(),
    ]);
    await signInToConsole(signInPage, server, DEMO_HOST, `admin@${DEMO_HOST}`);
    await signInPage.getByRole('heading', {name: 'Overview'}).waitFor();
    await signInPage.close();
    await saveForm(page);

    await expect(page.getByRole('banner')).toContainText('Acme');
});

test('no console page has a serious axe violation in either theme', async ({page, server}) => {
    await createDocument(await createApiClient(server, 'member'));
    await openConsole(page, server);
    await expectNoSeriousViolations(page);
    await signInToConsole(page, server, DEMO_HOST, `admin@${DEMO_HOST}`);
    const links = page.getByRole('navigation').getByRole('link');
    await expect(links).toHaveCount(11);

    for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({colorScheme});
        for (const title of await links.allTextContents()) {
            await openConsolePage(page, title);
            await expectNoSeriousViolations(page);
        }
    }
});
