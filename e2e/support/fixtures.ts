import {fork} from 'node:child_process';
import {once} from 'node:events';

import {test as baseTest} from '@playwright/test';

import {DEMO_HOST, submitAccount, waitForSignInCode} from './sign_in';

export const test = baseTest.extend({

    /** A real server with the demo organisation and no documents, on its own database. */
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
    async server({}, use) {
        const execArgv = ['--import', './dev/register-typescript.js'];
        const child = fork('dev/e2e-main.ts', {cwd: 'server', execArgv});
        const exit = once(child, 'exit');
        const [server] = await Promise.race([once(child, 'message'), exit]);
        if (!server?.url) {
            throw new Error(`the server exited with code ${child.exitCode} before it was ready`);
        }

        await use(server);
        child.kill();
        await exit;
    },

    /** Opens the app on a new phone, which is a separate browser context. */
    async openApp({browser, server}, use) {
        const contexts = [];
        await use(async ({previewOptions = {}, ...contextOptions} = {}) => {
            const context = await browser.newContext(contextOptions);
            contexts.push(context);

            // A preview that Metro serves would otherwise reload when a source file changes.
            await context.routeWebSocket(/\/(hot|message)(\?|$)/, () => undefined);
            const page = await context.newPage();
            const query = new URLSearchParams({apiUrl: server.url, ...previewOptions});
            await page.goto(`${process.env.PREVIEW_URL}/?${query}`);
            return page;
        });
        await Promise.all(contexts.map((context) => context.close()));
    },

    /** Opens the app on a new phone and signs in as a demo user, such as `member`. */
    async signIn({openApp, server}, use) {
        await use(async (login, options) => {
            const email = `${login}@${DEMO_HOST}`;
            const page = await openApp(options);
            const code = await waitForSignInCode(server, email, () => submitAccount(page, DEMO_HOST, email));
            await page.getByTestId('sign_in_code.code.input').fill(code);
            await page.getByTestId('inbox.screen').waitFor();
            return page;
        });
    },
});
