import {useIntl} from 'react-intl';

import {AppText} from '@components/app_text';
import {Icon, type IconName} from '@components/icon';
import {IconTile} from '@components/icon_tile';
import {ListRow} from '@components/list_row';
import {OutboxStateTag} from '@components/outbox/outbox_state_tag';
import {useAppSelector} from '@hooks/store';
import {describeOutboxItem, describeOutboxState} from '@i18n/outbox_messages';
import {selectIsOnline} from '@selectors/device';

import {UploadProgress} from './upload_progress';

import type {OutboxItem} from '@typings/outbox';

type Props = {
    item: OutboxItem;
    onPress: () => void;
};

const ICONS_BY_KIND: Record<OutboxItem['kind'], IconName> = {
    scan: 'camera-outline',
    upload: 'upload-outline',
    fileReplacement: 'upload-outline',
    comment: 'message-text-outline',
    message: 'forum-outline',
    taskAction: 'clipboard-check-outline',
};

export function OutboxRow({item, onPress}: Props) {
    const intl = useIntl();
    const isOnline = useAppSelector(selectIsOnline);
    const isUploading = item.state === 'sending' && item.files.length > 0;

    return (
        <ListRow
            title={item.title}
            subtitle={describeOutboxItem(intl, item)}
            leading={<IconTile icon={ICONS_BY_KIND[item.kind]}/>}
            trailing={<Icon name='dots-horizontal'/>}
            hasErrorEdge={item.state === 'failed'}
            onPress={onPress}
            testID='outbox.item.row'
        >
            <OutboxStateTag state={item.state}/>
            {isUploading ? <UploadProgress itemId={item.id}/> : (
                <AppText
                    size='caption'
                    color={item.state === 'failed' ? 'error' : 'secondaryText'}
                >
                    {describeOutboxState(intl, item, isOnline)}
                </AppText>
            )}
        </ListRow>
    );
}
