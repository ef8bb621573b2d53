import {expect} from '@playwright/test';

import {createApiClient, createDocument} from './support/api';
import {test} from './support/fixtures';
import {openTask} from './support/tasks';

const TITLE = 'Cable supply';

test.beforeEach(async ({server}) => {
    await createDocument(await createApiClient(server, 'member'), {title: TITLE});
});

async function sendPost(page, body) {
    await page.getByTestId('composer.input').fill(body);
    await page.getByTestId('composer.send.button').click();
}

test('acceptance 7: a private discussion is not listed for another reader', async ({signIn}) => {
    const page = await signIn('legal');
    await openTask(page, TITLE);
    await page.getByTestId('document_detail.new_discussion.button').click();
    await page.getByTestId('new_discussion.title.input').fill('Penalty clause');
    await page.getByTestId('new_discussion.private.radio').click();
    await page.getByTestId('new_discussion.choose_people.button').click();
    await page.getByRole('checkbox', {name: 'Iryna Bondar'}).click();
    await page.getByTestId('participant_picker.done.button').click();
    await page.getByTestId('new_discussion.submit.button').click();
    await sendPost(page, 'The penalty is too low.');
    await page.getByTestId('discussion.screen').getByTestId('header.back.button').click();
    await expect(page.getByTestId('document_detail.discussions')).toContainText(/Penalty clause\s*Private · 1 message/);

    const otherReaderPage = await signIn('legal2');
    await openTask(otherReaderPage, TITLE);

    await expect(otherReaderPage.getByTestId('document_detail.discussions')).toContainText('No discussions yet');
});

test('acceptance 9: a comment written offline is pending, then reaches other users', async ({signIn}) => {
    const page = await signIn('legal');
    await openTask(page, TITLE);
    await page.getByTestId('document_detail.comments').waitFor();
    await page.context().setOffline(true);

    await page.getByTestId('document_detail.add_comment.button').click();
    await sendPost(page, 'Checked on site.');
    const commentList = page.getByTestId('post.list');
    await expect(commentList.getByTestId('post.queued.row')).toContainText(/Pending\s*Checked on site\./);

    await page.context().setOffline(false);
    await expect(commentList.getByTestId('post.row')).toContainText('Checked on site.');
    const otherReaderPage = await signIn('legal2');
    await openTask(otherReaderPage, TITLE);
    await expect(otherReaderPage.getByTestId('post.row')).toContainText('Checked on site.');
});
