import {fireEvent, fireEventAsync, screen} from '@testing-library/react-native';

import {EditFilterScreen} from '@screens/edit_filter/edit_filter';
import {FilterResultsScreen} from '@screens/filter_results/filter_results';
import {buildPage} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {renderWithProviders} from '@test/render';

import {FiltersScreen} from './filters';

const FILTER = {
    id: 'filter',
    name: 'Late',
    criteria: {query: 'lease', overdueOnly: true},
    documentCount: 3,
    nextDueAt: null,
};

/** Answers the first request with `firstFilters` and each later one with `laterFilters`. */
function renderFilters(firstFilters, laterFilters = firstFilters) {
    const getFilters = jest.fn(() => buildPage(laterFilters)).mockImplementationOnce(() => buildPage(firstFilters));
    const routes = {'GET /filters': getFilters, 'DELETE /filters/:id': undefined};
    return renderWithProviders(FiltersScreen, {routes});
}

describe('FiltersScreen', () => {
    it('should offer a retry when loading fails', async () => {
        await renderWithProviders(FiltersScreen, {routes: {'GET /filters': new ErrorReply(500, 'internal_error')}});

        expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    });

    it('should describe the criteria of a filter', async () => {
        await renderFilters([FILTER]);

        expect(await screen.findByText('lease · Overdue only')).toBeOnTheScreen();
    });

    it('should say that a filter was not counted', async () => {
        await renderFilters([{...FILTER, documentCount: null}]);

        expect(await screen.findByText('Not counted')).toBeOnTheScreen();
    });

    it('should remove a filter after its deletion is confirmed', async () => {
        await renderFilters([FILTER], []);

        fireEvent.press(await screen.findByLabelText('Actions for Late'));
        fireEvent.press(await screen.findByTestId('filter_menu.delete.button'));
        fireEvent.press(await screen.findByTestId('confirm_sheet.confirm.button'));

        expect(await screen.findByText('No saved filters yet')).toBeOnTheScreen();
    });
});

describe('EditFilterScreen', () => {
    it('should require a name', async () => {
        await renderWithProviders(EditFilterScreen, {params: {criteria: {}}});

        fireEvent.press(screen.getByText('Save'));

        expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
    });

    it('should keep the criteria of a renamed filter', async () => {
        const routes = {'PATCH /filters/:id': FILTER};
        const {server} = await renderWithProviders(EditFilterScreen, {params: FILTER, routes});

        await fireEventAsync.changeText(screen.getByTestId('edit_filter.name.input'), 'Late leases');
        fireEvent.press(screen.getByText('Save'));
        await screen.findByText('Filter saved.');

        const [request] = server.getRequests('PATCH /filters/:id');
        expect(request.body).toEqual({name: 'Late leases', criteria: FILTER.criteria});
    });

    it('should show why a save failed', async () => {
        const routes = {'POST /filters': new ErrorReply(422, 'too_many_filters', {maxFilterCount: 50})};
        await renderWithProviders(EditFilterScreen, {params: {name: 'Late', criteria: {}}, routes});

        fireEvent.press(screen.getByText('Save'));

        expect(await screen.findByText('You can save up to 50 filters. Delete one first.')).toBeOnTheScreen();
    });
});

describe('FilterResultsScreen', () => {
    function renderResults(searchReply, filters = [FILTER]) {
        const routes = {'GET /filters': buildPage(filters), 'GET /search': searchReply};
        return renderWithProviders(FilterResultsScreen, {params: {filterId: FILTER.id}, routes});
    }

    it('should show the empty state', async () => {
        await renderResults(buildPage());

        expect(await screen.findByText('No results for “lease”')).toBeOnTheScreen();
    });

    it('should offer a retry when the search fails', async () => {
        await renderResults(new ErrorReply(500, 'internal_error'));

        expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    });

    it('should explain a deleted filter', async () => {
        await renderResults(buildPage(), []);

        expect(await screen.findByText('This item no longer exists.')).toBeOnTheScreen();
    });
});
