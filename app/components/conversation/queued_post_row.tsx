import {useState} from 'react';
import {Pressable, View} from 'react-native';

import {createStylesHook} from '@context/theme';
import {useAppSelector} from '@hooks/store';
import {selectCurrentUser} from '@selectors/session';

import {Icon} from '../icon';
import {OutboxItemSheet} from '../outbox/outbox_item_sheet';
import {OutboxStateTag} from '../outbox/outbox_state_tag';

import {PostLayout} from './post_row';

import type {OutboxItemOfKind} from '@typings/outbox';

export type QueuedPost = OutboxItemOfKind<'comment' | 'message'>;

const useStyles = createStylesHook((theme) => ({
    row: {flexDirection: 'row', alignItems: 'center', gap: 8, borderRadius: 4},
    pressed: {backgroundColor: theme.pressedBackground},
    post: {flex: 1},
}));

/** A comment or a message that is still in the outbox. A tap offers Retry, Edit and Discard. */
export function QueuedPostRow({item}: {item: QueuedPost}) {
    const styles = useStyles();
    const authorName = useAppSelector((state) => selectCurrentUser(state)?.displayName ?? '');
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <>
            <Pressable
                role='button'
                onPress={() => setIsSheetOpen(true)}
                style={({pressed}) => [styles.row, pressed && styles.pressed]}
                testID='post.queued.row'
            >
                <View style={styles.post}>
                    <PostLayout
                        authorName={authorName}
                        body={item.payload.body}
                        status={<OutboxStateTag state={item.state}/>}
                        isDimmed={true}
                    />
                </View>
                {item.state === 'failed' && (
                    <Icon
                        name='alert-circle-outline'
                        color='error'
                    />
                )}
            </Pressable>
            {isSheetOpen && (
                <OutboxItemSheet
                    item={item}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
