import {useIntl} from 'react-intl';

import {useAppNavigation} from '@hooks/use_app_navigation';

import {Icon} from './icon';
import {IconTile} from './icon_tile';
import {ListRow} from './list_row';

export function RecentDocumentsRow() {
    const intl = useIntl();
    const navigation = useAppNavigation();

    return (
        <ListRow
            title={intl.formatMessage({id: 'recent.title', defaultMessage: 'Recent'})}
            subtitle={intl.formatMessage({id: 'recent.subtitle', defaultMessage: 'Available offline'})}
            leading={<IconTile icon='clock-outline'/>}
            trailing={<Icon name='chevron-right'/>}
            onPress={() => navigation.navigate('RecentDocuments')}
            testID='documents.recent.row'
        />
    );
}
