import {expect} from '@playwright/test';

import {createApiClient, createDocument} from './support/api';
import {test} from './support/fixtures';
import {signInToApp} from './support/sign_in';
import {decideTask, openTask} from './support/tasks';

const TITLE = 'Cable supply';

test('a task arrives live on the phone of the next approver', async ({server, signIn}) => {
    await createDocument(await createApiClient(server, 'member'), {title: TITLE});
    const directorPage = await signIn('director');
    await expect(directorPage.getByText('No tasks waiting for you.')).toBeVisible();
    const legalPage = await signIn('legal');
    await openTask(legalPage, TITLE);

    // The banner closes after a few seconds, so the click waits for it before the approval is sent.
    await Promise.all([
        directorPage.getByTestId('notification_banner.open.button').click({timeout: 0}),
        decideTask(legalPage, 'approve'),
    ]);

    await expect(directorPage.getByTestId('document_detail.heading')).toContainText(TITLE);
    await directorPage.getByTestId('header.back.button').click();
    await expect(directorPage.getByTestId('inbox.task.row')).toContainText('Director approval');
});

test('a link that starts the app opens its document after sign-in', async ({server, openApp}) => {
    const {documentId} = await createDocument(await createApiClient(server, 'member'), {title: TITLE});
    const page = await openApp({previewOptions: {link: `paraph://documents/${documentId}`}});

    await signInToApp(page, server, 'legal');

    await expect(page.getByTestId('document_detail.heading')).toContainText(TITLE);
});
