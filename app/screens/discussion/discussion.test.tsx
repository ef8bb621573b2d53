import {fireEventAsync, screen} from '@testing-library/react-native';

import {buildDiscussion, buildMessage} from '@test/conversation_factories';
import {buildPage} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {renderWithProviders} from '@test/render';

import {DiscussionScreen} from './discussion';

const LIST_ROUTE = 'GET /discussions/:id/messages';

function renderDiscussion(routes = {}) {
    return renderWithProviders(DiscussionScreen, {
        params: {documentId: 'document-1', discussionId: 'discussion-1'},
        routes: {'GET /discussions/:id': buildDiscussion(), [LIST_ROUTE]: buildPage(), ...routes},
    });
}

async function sendMessage(text) {
    await fireEventAsync.changeText(await screen.findByLabelText('Write a message'), text);
    await fireEventAsync.press(screen.getByRole('button', {name: 'Send'}));
}

describe('DiscussionScreen', () => {
    it('should show who can see the discussion', async () => {
        await renderDiscussion();

        const bar = await screen.findByTestId('discussion.participants.button');
        expect(bar).toHaveTextContent(/Private · 2 participantsOlena Kovalenko, Taras Shevchuk/);
    });

    it('should show the empty state', async () => {
        await renderDiscussion();

        expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
    });

    it('should offer a retry when the messages fail to load', async () => {
        await renderDiscussion({[LIST_ROUTE]: new ErrorReply(500, 'internal_error')});

        expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    });

    it('should explain a discussion that the server refuses', async () => {
        await renderDiscussion({'GET /discussions/:id': new ErrorReply(404, 'not_found')});

        expect(await screen.findByText('This item no longer exists.')).toBeOnTheScreen();
    });

    it('should show a sent message', async () => {
        const {server} = await renderDiscussion();
        server.routes['POST /discussions/:id/messages'] = ({body}) => {
            const message = buildMessage(body);
            server.routes[LIST_ROUTE] = buildPage([message]);
            return message;
        };

        await sendMessage('Too low');

        expect(await screen.findByTestId('post.row')).toHaveTextContent(/Too low/);
    });

    it('should show an unsent message when the earlier ones cannot load', async () => {
        await renderDiscussion({[LIST_ROUTE]: new ErrorReply(500, 'internal_error')});

        await sendMessage('Too low');

        expect(await screen.findByTestId('post.queued.row')).toHaveTextContent(/Too low/);
    });
});
