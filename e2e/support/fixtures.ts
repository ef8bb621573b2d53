import {test as baseTest} from '@playwright/test';

import {forkServer} from '../../test/fork_server';

import {signInToApp} from './sign_in';

/** Separate from the timeout of the test, because a start includes all migrations. */
const SERVER_TIMEOUT_MS = 120_000;

export const test = baseTest.extend({

    isDatabaseEmpty: [false, {option: true}],
    hasIdentityProvider: [false, {option: true}],

    /** A real server with the demo organisation and no documents, on its own database. */
    server: [async ({hasIdentityProvider, isDatabaseEmpty}, use) => {
        const flags = [isDatabaseEmpty && '--empty', hasIdentityProvider && '--sso'].filter(Boolean);
        const server = await forkServer('dev/e2e-main.ts', {flags});
        await use(server);
        await server.stop();
    }, {timeout: SERVER_TIMEOUT_MS}],

    /** Opens the app on a new phone, which is a separate browser context. */
    async openApp({browser, server}, use) {
        const contexts = [];
        await use(async ({previewOptions = {}, ...contextOptions} = {}) => {
            const context = await browser.newContext(contextOptions);
            contexts.push(context);

            // A preview that Metro serves would otherwise reload when a source file changes.
            await context.routeWebSocket(/\/(hot|message)(\?|$)/, () => undefined);
            const page = await context.newPage();
            const query = new URLSearchParams({apiUrl: server.url, notifications: 'granted', ...previewOptions});
            await page.goto(`${process.env.PREVIEW_URL}/?${query}`);
            return page;
        });
        await Promise.all(contexts.map((context) => context.close()));
    },

    /** Opens the app on a new phone and signs in as a demo user, such as `member`. */
    async signIn({openApp, server}, use) {
        await use(async (login, {host, ...options} = {}) => {
            const page = await openApp(options);
            await signInToApp(page, server, login, host);
            await page.getByTestId('inbox.screen').waitFor();
            return page;
        });
    },
});
