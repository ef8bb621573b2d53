import {memo} from 'react';
import {useIntl} from 'react-intl';

import {useAppNavigation} from '@hooks/use_app_navigation';
import {formatDateTime} from '@utils/format';

import {AppText} from './app_text';
import {IconTile} from './icon_tile';
import {ListRow} from './list_row';
import {StatusTag} from './status_tag';

import type {Document} from '@typings/api';

type Props = {
    document: Document;
};

export const DocumentRow = memo(function DocumentRow({document}: Props) {
    const intl = useIntl();
    const navigation = useAppNavigation();

    return (
        <ListRow
            title={document.title}
            subtitle={`${document.typeName} · ${document.displayId}`}
            leading={<IconTile icon='file-text-outline'/>}
            onPress={() => navigation.navigate('DocumentDetail', {documentId: document.id})}
            testID='document.row'
        >
            <StatusTag document={document}/>
            <AppText
                size='caption'
                color='secondaryText'
            >
                {formatDateTime(intl, document.updatedAt)}
            </AppText>
        </ListRow>
    );
});
