import {expect} from '@playwright/test';

import {createApiClient, createDocument} from './support/api';
import {test} from './support/fixtures';
import {decideTask, openTask} from './support/tasks';

const TITLE = 'Cable supply';

test.beforeEach(async ({server}) => {
    await createDocument(await createApiClient(server, 'member'), {title: TITLE});
});

test('acceptance 4: a rejection needs a reason of at least 5 characters', async ({signIn}) => {
    const page = await signIn('legal');
    await openTask(page, TITLE);

    await decideTask(page, 'reject', 'No');
    await expect(page.getByText('Give a reason of at least 5 characters.')).toBeVisible();

    await page.getByTestId('task_sheet.text.input').fill('Missing signature');
    await page.getByTestId('task_sheet.submit.button').click();
    await expect(page.getByTestId('document_detail.heading')).toContainText('Rejected');
});

test('acceptance 5: an approval at stage 1 opens stage 2', async ({signIn}) => {
    const legalPage = await signIn('legal');
    await openTask(legalPage, TITLE);

    await decideTask(legalPage, 'approve');

    const timeline = legalPage.getByTestId('document_detail.timeline');
    await expect(timeline).toContainText(/Approved: Legal review\s*Andrii Melnyk · .*\d:\d\d/);
    const directorPage = await signIn('director');
    await expect(directorPage.getByTestId('inbox.task.row')).toContainText('Director approval');
});
