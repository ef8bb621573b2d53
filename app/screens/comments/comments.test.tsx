import {act, fireEvent, fireEventAsync, screen, waitFor} from '@testing-library/react-native';

import * as postListModule from '@components/conversation/post_list';
import {selectDraft} from '@selectors/drafts';
import {buildComment} from '@test/conversation_factories';
import {buildDocumentDetail, buildPage} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {restartApp} from '@test/offline';
import {renderWithProviders} from '@test/render';

import {CommentsScreen} from './comments';

const documentId = 'document-1';

async function renderComments(routes = {}) {
    const context = await renderWithProviders(CommentsScreen, {
        params: {documentId},
        routes: {'GET /documents/:id': buildDocumentDetail({id: documentId}), 'GET /comments': buildPage(), ...routes},
    });
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
    return context;
}

function typeComment(text) {
    return fireEventAsync.changeText(screen.getByLabelText('Write a comment'), text);
}

async function sendComment(text) {
    await typeComment(text);
    await fireEventAsync.press(screen.getByRole('button', {name: 'Send'}));
}

describe('CommentsScreen', () => {
    it('should show the empty state', async () => {
        await renderComments();

        expect(screen.getByText('No comments yet')).toBeOnTheScreen();
    });

    it('should explain a document that the user cannot read', async () => {
        await renderComments({'GET /documents/:id': new ErrorReply(403, 'document_read_forbidden')});

        expect(screen.getByText('You do not have access to this document.')).toBeOnTheScreen();
    });

    it('should show the comments of the document when their own request fails', async () => {
        await renderComments({
            'GET /documents/:id': buildDocumentDetail({id: documentId, latestComments: [buildComment({body: 'Kept'})]}),
            'GET /comments': new ErrorReply(500, 'internal_error'),
        });

        expect(await screen.findByText('Kept')).toBeOnTheScreen();
    });

    it('should load older comments at the top of the list', async () => {
        const newestPage = buildPage([buildComment()], 'cursor-1');
        const oldestPage = buildPage([buildComment({body: 'Oldest'})]);
        await renderComments({'GET /comments': ({query}) => (query.cursor ? oldestPage : newestPage)});

        await fireEventAsync(await screen.findByTestId('post.list'), 'startReached');

        expect(await screen.findByText('Oldest')).toBeOnTheScreen();
    });

    it('should show a comment written offline as pending', async () => {
        const {services} = await renderComments();
        await act(async () => services.setOnline(false));

        await sendComment('From the site');

        expect(await screen.findByTestId('post.queued.row')).toHaveTextContent(/PendingFrom the site/);
    });

    it('should keep a sent comment visible when the refetch fails', async () => {
        const {server} = await renderComments({'POST /comments': ({body}) => buildComment(body)});
        server.routes['GET /comments'] = new ErrorReply(500, 'internal_error');

        await sendComment('Agreed');

        expect(await screen.findByTestId('post.row')).toHaveTextContent(/Agreed/);
    });

    it('should mark a refused comment as not sent', async () => {
        await renderComments({'POST /comments': new ErrorReply(422, 'validation_failed')});

        await sendComment('Agreed');

        expect(await screen.findByText('Not sent')).toBeOnTheScreen();
    });

    it.each([['blank', ' \n'], ['too long', 'я'.repeat(4001)]])('should block a %s comment', async (_name, text) => {
        await renderComments();

        await typeComment(text);

        expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
    });

    it('should keep half-typed text across a restart', async () => {
        const context = await renderComments();
        await typeComment('Half a sent');
        await screen.unmountAsync();

        const store = await restartApp(context);

        expect(selectDraft(store.getState(), `comment/${documentId}`).value).toEqual({body: 'Half a sent'});
    });

    it('should keep the text that is typed while a comment is being stored', async () => {
        const {services} = await renderComments();
        await typeComment('First');
        let finishWrite;
        jest.spyOn(services.storage, 'setItem').mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
        fireEvent.press(screen.getByRole('button', {name: 'Send'}));

        await typeComment('FirstSecond');
        await act(async () => finishWrite());

        expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Second');
    });

    it('should not re-render the list while the user types', async () => {
        const renderList = jest.spyOn(postListModule, 'PostList');
        await renderComments({'GET /comments': buildPage([buildComment()])});
        await screen.findByTestId('post.row');
        const renderCount = renderList.mock.calls.length;

        await typeComment('Typing');

        expect(renderCount).toBeGreaterThan(0);
        expect(renderList).toHaveBeenCalledTimes(renderCount);
    });
});
