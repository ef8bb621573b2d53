import {useIntl} from 'react-intl';

import {useAppNavigation} from '@hooks/use_app_navigation';
import {useCriteriaSummary} from '@hooks/use_criteria_labels';

import {AppText} from '../app_text';
import {IconTile} from '../icon_tile';
import {ListRow} from '../list_row';
import {SecondaryText} from '../secondary_text';

import type {SavedFilter} from '@typings/api';
import type {ReactNode} from 'react';

type Props = {
    filter: SavedFilter;
    button?: ReactNode;
};

export function FilterRow({filter, button}: Props) {
    const intl = useIntl();
    const navigation = useAppNavigation();
    const summary = useCriteriaSummary(filter.criteria);

    const count = filter.documentCount !== null && (
        <AppText
            color='secondaryText'
            isBold={true}
            testID='filter.count'
        >
            {intl.formatNumber(filter.documentCount)}
        </AppText>
    );
    return (
        <ListRow
            title={filter.name}
            subtitle={summary}
            leading={<IconTile icon='filter-variant'/>}
            trailing={count}
            button={button}
            onPress={() => navigation.navigate('FilterResults', {filterId: filter.id})}
            testID='filter.row'
        >
            {filter.documentCount === null && (
                <SecondaryText>{intl.formatMessage({id: 'filters.not_counted', defaultMessage: 'Not counted'})}</SecondaryText>
            )}
        </ListRow>
    );
}
