import {useIntl} from 'react-intl';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SelectionBar} from '@components/bulk/selection_bar';
import {EmptyState} from '@components/empty_state';
import {GroupHeading} from '@components/group_heading';
import {IconButton} from '@components/icon_button';
import {QueryView} from '@components/query_view';
import {Screen} from '@components/screen';
import {SearchResults} from '@components/search/search_results';
import {useCriteriaSummary} from '@hooks/use_criteria_labels';
import {useFilters} from '@hooks/use_filters';
import {formatError} from '@i18n/error_messages';
import {filterMessages} from '@i18n/search_messages';

import type {SavedFilter} from '@typings/api';
import type {RootScreenProps} from '@typings/navigation';

function FilterResults({filter}: {filter: SavedFilter}) {
    const insets = useSafeAreaInsets();
    const summary = useCriteriaSummary(filter.criteria);
    return (
        <SearchResults
            criteria={filter.criteria}
            header={<GroupHeading title={summary}/>}
            bottomInset={insets.bottom}
        />
    );
}

export function FilterResultsScreen({navigation, route}: RootScreenProps<'FilterResults'>) {
    const intl = useIntl();
    const query = useFilters();
    const filter = query.data?.find(({id}) => id === route.params.filterId);

    const editButton = filter && (
        <IconButton
            icon='pencil-outline'
            label={intl.formatMessage(filterMessages.edit)}
            onPress={() => navigation.navigate('EditFilter', filter)}
            testID='filter_results.edit.button'
        />
    );
    return (
        <Screen
            title={filter?.name ?? ''}
            actions={editButton}
            onBack={navigation.goBack}
            testID='filter_results.screen'
        >
            <QueryView query={query}>
                {() => (filter ? <FilterResults filter={filter}/> : (
                    <EmptyState
                        icon='filter-variant'
                        title={formatError(intl, {code: 'not_found'})}
                    />
                ))}
            </QueryView>
            <SelectionBar hasBottomInset={true}/>
        </Screen>
    );
}
