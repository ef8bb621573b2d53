import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';

import {buildDiscussion} from '@test/conversation_factories';
import {buildPage, buildUser} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {renderWithProviders} from '@test/render';

import {NewDiscussionScreen} from './new_discussion';

const READERS = [buildUser(), buildUser({id: 'user-2', displayName: 'Taras Shevchuk'})];

function listReaders({query}) {
    return buildPage(READERS.filter(({displayName}) => displayName.includes(query.query)));
}

async function renderForm(title, reply = buildDiscussion()) {
    const routes = {'GET /documents/:id/readers': listReaders, 'POST /discussions': reply};
    const context = await renderWithProviders(NewDiscussionScreen, {params: {documentId: 'document-1'}, routes});
    await fireEventAsync.changeText(screen.getByLabelText('Topic'), title);
    return context;
}

async function pressInOrder(...labels) {
    for (const label of labels) {
        await fireEventAsync.press(await screen.findByText(label));
    }
}

describe('NewDiscussionScreen', () => {
    it('should require a topic', async () => {
        await renderForm(' ');

        await pressInOrder('Start discussion');

        expect(screen.getByText('Say what the discussion is about.')).toBeOnTheScreen();
    });

    it('should require a participant for a private discussion', async () => {
        await renderForm('Penalty');

        await pressInOrder('Private', 'Start discussion');

        expect(screen.getByText('Choose at least one person for a private discussion.')).toBeOnTheScreen();
    });

    it('should send the chosen participants', async () => {
        const {server} = await renderForm('Penalty');

        await pressInOrder('Private', 'Choose people', 'Taras Shevchuk', 'Done (1)', 'Start discussion');

        const body = {documentId: 'document-1', title: 'Penalty', visibility: 'private', participantIds: ['user-2']};
        await waitFor(() => expect(server.getRequests('POST /discussions')).toMatchObject([{body}]));
    });

    it('should not find the signed-in user in the picker', async () => {
        await renderForm('Penalty');
        await pressInOrder('Choose people');

        await fireEventAsync.changeText(screen.getByLabelText('Search by name or email'), 'Olena');

        expect(await screen.findByText('Nobody found')).toBeOnTheScreen();
    });

    it('should keep the topic when the server refuses a participant', async () => {
        await renderForm('Penalty', new ErrorReply(422, 'participant_cannot_read'));

        await pressInOrder('Start discussion');

        await screen.findByText('One of the participants no longer has access to this document.');
        expect(screen.getByLabelText('Topic')).toHaveDisplayValue('Penalty');
    });
});
