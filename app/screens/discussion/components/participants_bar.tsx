import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/app_text';
import {Avatar} from '@components/avatar';
import {DiscussionRow} from '@components/conversation/discussion_row';
import {Sheet} from '@components/sheet/sheet';
import {GUTTER} from '@constants/theme';
import {createStylesHook} from '@context/theme';
import {conversationMessages, visibilityDescriptionMessages, visibilityMessages} from '@i18n/conversation_messages';

import type {Discussion} from '@typings/api';

type Props = {
    discussion: Discussion;
};

const useStyles = createStylesHook((theme) => ({
    bar: {paddingHorizontal: GUTTER, borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: theme.divider},
    participant: {flexDirection: 'row', alignItems: 'center', gap: 12},
    name: {flex: 1},
}));

/** Says who can see the discussion. A tap lists all participants. */
export function ParticipantsBar({discussion: {title, visibility, participants}}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const countText = intl.formatMessage(conversationMessages.participantCount, {count: participants.length});

    return (
        <View style={styles.bar}>
            <DiscussionRow
                visibility={visibility}
                title={`${intl.formatMessage(visibilityMessages[visibility])} · ${countText}`}
                subtitle={participants.map(({displayName}) => displayName).join(', ')}
                onPress={() => setIsSheetOpen(true)}
                testID='discussion.participants.button'
            />
            {isSheetOpen && (
                <Sheet
                    title={title}
                    onClose={() => setIsSheetOpen(false)}
                >
                    <AppText color='secondaryText'>
                        {intl.formatMessage(visibilityDescriptionMessages[visibility])}
                    </AppText>
                    {participants.map(({id, displayName}) => (
                        <View
                            key={id}
                            style={styles.participant}
                        >
                            <Avatar name={displayName}/>
                            <AppText style={styles.name}>{displayName}</AppText>
                        </View>
                    ))}
                </Sheet>
            )}
        </View>
    );
}
