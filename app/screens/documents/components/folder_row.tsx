import {memo} from 'react';
import {useIntl} from 'react-intl';

import {Icon} from '@components/icon';
import {IconTile} from '@components/icon_tile';
import {ListRow} from '@components/list_row';

import type {Folder} from '@typings/api';

type Props = {
    folder: Folder;
    onOpen: (folderId: string) => void;
};

export const FolderRow = memo(function FolderRow({folder: {id, name, totalDocumentCount}, onOpen}: Props) {
    const intl = useIntl();
    return (
        <ListRow
            title={name}
            subtitle={intl.formatMessage({id: 'documents.count', defaultMessage: '{documentCount, plural, one {# document} other {# documents}}'}, {documentCount: totalDocumentCount})}
            leading={(
                <IconTile
                    icon='folder-outline'
                    color='text'
                    backgroundColor='warningTint'
                />
            )}
            trailing={<Icon name='chevron-right'/>}
            onPress={() => onOpen(id)}
            testID='documents.folder.row'
        />
    );
});
