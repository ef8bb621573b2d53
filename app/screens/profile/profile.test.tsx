import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';

import {enqueueOutboxItem} from '@actions/local/outbox';
import {buildPage, buildUser} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {renderWithProviders} from '@test/render';

import {SubstitutionsGroup} from './components/substitutions_group';
import {ProfileScreen} from './profile';

function renderProfile({reply = buildUser(), user} = {}) {
    return renderWithProviders(ProfileScreen, {routes: {'PATCH /me': reply}, user});
}

async function selectOption(rowTestID, name) {
    await fireEventAsync.press(screen.getByTestId(rowTestID));
    await fireEventAsync.press(await screen.findByRole('radio', {name}));
}

async function savePhone(text) {
    await fireEventAsync.press(screen.getByTestId('profile.phone.row'));
    await fireEventAsync.changeText(await screen.findByTestId('profile.phone.input'), text);
    await fireEventAsync.press(screen.getByRole('button', {name: 'Save'}));
}

describe('ProfileScreen', () => {
    it('should apply a language before the server answers', async () => {
        let answerRequest;
        await renderProfile({reply: () => new Promise((resolve) => (answerRequest = resolve))});

        await selectOption('profile.language.row', 'Українська');

        expect(screen.getByText('Мова')).toBeOnTheScreen();
        await act(async () => answerRequest(buildUser()));
    });

    it('should store the chosen theme', async () => {
        const {store} = await renderProfile();

        await selectOption('profile.theme.row', 'Dark');

        expect(store.getState().settings.theme).toBe('dark');
    });

    it('should send only the notification preference that changed', async () => {
        const {server} = await renderProfile();

        await fireEventAsync.press(screen.getByText('Comments'));

        await waitFor(() => expect(server.getRequests('PATCH /me')[0].body).toEqual({notifyPrefs: {comment: false}}));
    });

    it('should restore a preference that the server did not store', async () => {
        const {store} = await renderProfile({reply: new ErrorReply(500, 'internal_error')});

        await fireEventAsync.press(screen.getByText('Comments'));

        await screen.findByText('Something went wrong. Try again in a moment.');
        expect(store.getState().session.user.notifyPrefs.comment).toBe(true);
    });

    it('should save a phone number', async () => {
        const {server} = await renderProfile();

        await savePhone(' +380 44 123 45 67 ');

        await waitFor(() => expect(server.getRequests('PATCH /me')[0].body).toEqual({phone: '+380 44 123 45 67'}));
    });

    it('should refuse text that is no phone number', async () => {
        await renderProfile();

        await savePhone('call me');

        expect(screen.getByText('Enter a number such as +380 44 123 45 67.')).toBeOnTheScreen();
    });

    it('should show a changed role when the app returns to the foreground', async () => {
        const {server, services} = await renderProfile();
        server.routes['GET /me'] = buildUser({roleNames: ['Director']});

        await act(async () => services.setForeground(false));
        await act(async () => services.setForeground(true));

        expect(await screen.findByText('Director')).toBeOnTheScreen();
    });

    it.each([true, false])('should offer Rules only if isAdministrator, here %s', async (isAdministrator) => {
        await renderProfile({user: buildUser({isAdministrator})});

        expect(screen.queryAllByRole('button', {name: 'Rules'})).toHaveLength(isAdministrator ? 1 : 0);
    });

    it('should delete the tokens on sign-out', async () => {
        const {services} = await renderProfile();

        await fireEventAsync.press(screen.getByRole('button', {name: 'Sign out'}));

        expect(await services.secureStorage.getItem('paraph.credentials')).toBeNull();
    });

    it('should ask before a sign-out with unsent items', async () => {
        const {store} = await renderProfile();
        const item = {kind: 'comment', payload: {documentId: 'document-1', body: 'Note'}, title: 'Contract', files: []};
        await act(() => store.dispatch(enqueueOutboxItem(item)));

        await fireEventAsync.press(screen.getByRole('button', {name: 'Sign out'}));

        expect(await screen.findByText('Sign out with unsent items?')).toBeOnTheScreen();
    });
});

describe('SubstitutionsGroup', () => {
    const currentUser = {id: 'user-1', displayName: 'Olena Kovalenko'};
    const colleague = {id: 'user-2', displayName: 'Taras Shevchuk'};

    it.each([
        ['Also gets your tasks', {user: currentUser, substitute: colleague}],
        ['You also get this colleague’s tasks', {user: colleague, substitute: currentUser}],
    ])('should describe the colleague with "%s"', async (description, users) => {
        const substitution = {id: 'substitution-1', startsOn: '2030-03-10', endsOn: '2030-03-11', ...users};

        await renderWithProviders(SubstitutionsGroup, {routes: {'GET /me/substitutions': buildPage([substitution])}});

        const row = await screen.findByTestId('profile.substitution.row');
        expect(row).toHaveTextContent(`Taras Shevchuk${description}10 Mar 2030 – 11 Mar 2030`, {exact: false});
    });
});
