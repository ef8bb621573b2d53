import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {connectivityChanged} from '@store/device';
import {sessionEnded} from '@store/session';
import {buildDocument, buildPage} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {renderWithProviders} from '@test/render';

import {SearchScreen} from './search';

function buildResult(title, snippet = {text: title, highlights: []}) {
    return {...buildDocument({id: title, title}), titleHighlights: [], snippet};
}

const TEXT_MATCH = buildResult('Lease', {
    text: 'Late penalties apply',
    highlights: [{start: 5, end: 14}],
    page: {fileId: 'file', pageNumber: 7, attachmentName: null},
});

function renderSearch(reply = buildPage([TEXT_MATCH])) {
    return renderWithProviders(SearchScreen, {routes: {'GET /search': reply, 'GET /filters': buildPage()}});
}

const typeQuery = (query) => fireEvent.changeText(screen.getByTestId('search.query.input'), query);

function submitQuery(query) {
    typeQuery(query);
    fireEvent(screen.getByTestId('search.query.input'), 'submitEditing');
}

describe('SearchScreen', () => {
    it('should send one request for quickly typed text', async () => {
        const {server} = await renderSearch();

        ['p', 'pe', 'pen'].forEach(typeQuery);
        await screen.findByText('Lease');

        expect(server.getRequests('GET /search').map((request) => request.query.query)).toEqual(['pen']);
    });

    it('should keep newer results when an earlier response arrives late', async () => {
        let resolveEarlierRequest;
        const earlierReply = new Promise((resolve) => {
            resolveEarlierRequest = resolve;
        });
        const repliesByQuery = {old: earlierReply, new: buildPage([buildResult('Newer')])};
        const {server} = await renderSearch(({query}) => repliesByQuery[query.query]);
        typeQuery('old');
        await waitFor(() => expect(server.getRequests('GET /search')).toHaveLength(1));
        typeQuery('new');
        await screen.findByText('Newer');

        await act(async () => resolveEarlierRequest(buildPage([buildResult('Earlier')])));

        expect(screen.getByTestId('document.row')).toHaveTextContent(/Newer/);
    });

    it('should highlight the matching words', async () => {
        await renderSearch();

        typeQuery('penalty');

        expect(await screen.findByTestId('search.highlight')).toHaveTextContent('penalties');
    });

    it('should highlight a match in the ID', async () => {
        const snippet = {text: 'DOC-2025-00412', highlights: [{start: 9, end: 14}]};
        await renderSearch(buildPage([{...buildResult('Lease', snippet), displayId: snippet.text}]));

        typeQuery('412');

        expect(await screen.findByTestId('search.highlight')).toHaveTextContent('00412');
    });

    it('should not truncate a title that contains a match', async () => {
        await renderSearch(buildPage([{...buildResult('Lease K-118'), titleHighlights: [{start: 6, end: 11}]}]));

        typeQuery('k118');

        expect(await screen.findByText('Lease K-118')).not.toHaveProp('numberOfLines', 2);
    });

    it.each([
        ['Viewer', 'text', TEXT_MATCH, {documentId: 'Lease', fileId: 'file', pageNumber: 7}],
        ['DocumentDetail', 'title', buildResult('Lease'), {documentId: 'Lease'}],
    ])('should open %s for a match in the %s', async (name, _source, result, params) => {
        const {onNavigate} = await renderSearch(buildPage([result]));
        typeQuery('lease');

        fireEvent.press(await screen.findByText('Lease'));

        expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({name, params}));
    });

    it('should select a result on a long press', async () => {
        await renderSearch();
        typeQuery('lease');

        fireEvent(await screen.findByText('Lease'), 'longPress');

        expect(screen.getByText('1 selected')).toBeOnTheScreen();
    });

    it('should search by a chip without a query', async () => {
        const {server} = await renderSearch();

        fireEvent.press(screen.getByText('Status'));
        fireEvent.press(await screen.findByText('Rejected'));
        fireEvent.press(screen.getByText('Apply'));
        await screen.findByText('Lease');

        expect(server.getRequests('GET /search')[0].query.statuses).toBe('rejected');
    });

    it('should refuse a reversed date range', async () => {
        await renderSearch();
        fireEvent.press(screen.getByText('Date created'));

        fireEvent.changeText(await screen.findByTestId('criterion_sheet.from.input'), '02.03.2025');
        fireEvent.changeText(screen.getByTestId('criterion_sheet.to.input'), '01.03.2025');
        fireEvent.press(screen.getByText('Apply'));

        expect(screen.getByText('The last day cannot be before the first day.')).toBeOnTheScreen();
    });

    it('should repeat the query when nothing matches', async () => {
        await renderSearch(buildPage());

        typeQuery('lease');

        expect(await screen.findByText('No results for “lease”')).toBeOnTheScreen();
    });

    it('should truncate a long query when nothing matches', async () => {
        await renderSearch(buildPage());

        typeQuery('supplementary agreement to the office lease');

        expect(await screen.findByText('No results for “supplementary agreement to the o…”')).toBeOnTheScreen();
    });

    it('should replace the previous results when the next search fails', async () => {
        const repliesByQuery = {lease: buildPage([TEXT_MATCH]), invoice: new ErrorReply(500, 'internal_error')};
        await renderSearch(({query}) => repliesByQuery[query.query]);
        typeQuery('lease');
        await screen.findByText('Lease');

        typeQuery('invoice');

        expect(await screen.findByText('Could not load')).toBeOnTheScreen();
    });

    it('should say that the list is incomplete when the next page fails', async () => {
        const firstPage = {...buildPage([TEXT_MATCH]), nextCursor: 'next'};
        await renderSearch(({query}) => (query.cursor ? new ErrorReply(500, 'internal_error') : firstPage));

        typeQuery('lease');

        expect(await screen.findByText('Could not load the rest of the list.')).toBeOnTheScreen();
    });

    it('should load the next page when its failed request is retried', async () => {
        const firstPage = {...buildPage([TEXT_MATCH]), nextCursor: 'next'};
        const nextPageReplies = [new ErrorReply(500, 'internal_error'), buildPage([buildResult('Sublease')])];
        const {server} = await renderSearch(({query}) => (query.cursor ? nextPageReplies.shift() : firstPage));

        // One row does not fill the list, so the next page is requested without a scroll.
        typeQuery('lease');

        fireEvent.press(await screen.findByText('Retry'));
        await screen.findByText('Sublease');

        expect(server.getRequests('GET /search').map(({query}) => query.cursor)).toEqual(['', 'next', 'next']);
    });

    it('should say that search needs a connection', async () => {
        const {store} = await renderSearch();
        typeQuery('lease');
        await screen.findByText('Lease');

        await act(async () => store.dispatch(connectivityChanged(false)));

        expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
    });

    it('should offer a submitted query again', async () => {
        await renderSearch();
        submitQuery('lease');
        typeQuery('');

        fireEvent.press(await screen.findByText('lease'));

        expect(screen.getByTestId('search.query.input')).toHaveDisplayValue('lease');
    });

    it('should limit a recent query to one line', async () => {
        await renderSearch();

        submitQuery('lease');
        typeQuery('');

        expect(await screen.findByText('lease')).toHaveProp('numberOfLines', 1);
    });

    it('should clear recent queries at sign-out', async () => {
        const {store} = await renderSearch();
        submitQuery('lease');

        await act(async () => store.dispatch(sessionEnded()));

        expect(store.getState().recentQueries).toEqual([]);
    });
});
