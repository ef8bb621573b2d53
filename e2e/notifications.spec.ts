import {expect} from '@playwright/test';

import {createApiClient, createDocument} from './support/api';
import {test} from './support/fixtures';
import {DEMO_HOST, submitAccount, waitForSignInCode} from './support/sign_in';
import {decideTask, openTask} from './support/tasks';

const TITLE = 'Cable supply';

test('a task arrives live on the phone of the next approver', async ({server, signIn}) => {
    await createDocument(await createApiClient(server, 'member'), {title: TITLE});
    const directorPage = await signIn('director');
    await expect(directorPage.getByText('No tasks waiting for you.')).toBeVisible();
    const legalPage = await signIn('legal');
    await openTask(legalPage, TITLE);

    await decideTask(legalPage, 'approve');

    await directorPage.getByTestId('notification_banner.open.button').click();
    await expect(directorPage.getByTestId('document_detail.heading')).toContainText(TITLE);
    await directorPage.getByTestId('header.back.button').click();
    await expect(directorPage.getByTestId('inbox.task.row')).toContainText('Director approval');
});

test('a link that starts the app opens its document after sign-in', async ({server, openApp}) => {
    const {documentId} = await createDocument(await createApiClient(server, 'member'), {title: TITLE});
    const page = await openApp({previewOptions: {link: `paraph://documents/${documentId}`}});
    const email = `legal@${DEMO_HOST}`;

    const code = await waitForSignInCode(server, email, () => submitAccount(page, DEMO_HOST, email));
    await page.getByTestId('sign_in_code.code.input').fill(code);

    await expect(page.getByTestId('document_detail.heading')).toContainText(TITLE);
});
