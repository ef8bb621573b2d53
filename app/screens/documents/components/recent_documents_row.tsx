import {useIntl} from 'react-intl';

import {Icon} from '@components/icon';
import {IconTile} from '@components/icon_tile';
import {ListRow} from '@components/list_row';
import {useAppNavigation} from '@hooks/use_app_navigation';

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
