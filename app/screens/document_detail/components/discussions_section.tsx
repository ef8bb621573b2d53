import {useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {useGetDiscussionsInfiniteQuery} from '@client/rest/discussions';
import {Button} from '@components/button';
import {DiscussionRow} from '@components/conversation/discussion_row';
import {ErrorNotice} from '@components/error_notice';
import {SecondaryText} from '@components/secondary_text';
import {Section} from '@components/section';
import {useAppSelector} from '@hooks/store';
import {useAppNavigation} from '@hooks/use_app_navigation';
import {conversationMessages, visibilityMessages} from '@i18n/conversation_messages';
import {defineMessages} from '@i18n/define_messages';
import {selectQueuedMessages} from '@selectors/posts';

import type {Discussion, DocumentDetail} from '@typings/api';

type Props = {
    document: DocumentDetail;
};

const messages = defineMessages({
    title: {id: 'discussions.title', defaultMessage: 'Discussions'},
    empty: {id: 'discussions.empty', defaultMessage: 'No discussions yet'},
    showOlder: {id: 'discussions.show_older', defaultMessage: 'Show older discussions'},
    counts: {id: 'discussions.counts', defaultMessage: '{messageCount, plural, one {# message} other {# messages}}{unsentCount, plural, =0 {} other { · # not sent yet}}'},
});

function DiscussionLink({discussion: {id, documentId, title, visibility, messageCount}}: {discussion: Discussion}) {
    const intl = useIntl();
    const navigation = useAppNavigation();
    const unsentCount = useAppSelector((state) => selectQueuedMessages(state, id).length);
    const countsText = intl.formatMessage(messages.counts, {messageCount, unsentCount});

    return (
        <DiscussionRow
            visibility={visibility}
            title={title}
            subtitle={`${intl.formatMessage(visibilityMessages[visibility])} · ${countsText}`}
            onPress={() => navigation.navigate('Discussion', {documentId, discussionId: id})}
            testID='document_detail.discussion.row'
        />
    );
}

/** The document carries the first page of its discussions, so their own query starts only on demand. */
export function DiscussionsSection({document}: Props) {
    const intl = useIntl();
    const navigation = useAppNavigation();
    const [isPaging, setIsPaging] = useState(false);
    const query = useGetDiscussionsInfiniteQuery({documentId: document.id}, {skip: !isPaging});
    const discussions = query.currentData?.pages.flatMap(({items}) => items) ?? document.discussions;

    return (
        <Section
            title={intl.formatMessage(messages.title)}
            testID='document_detail.discussions'
        >
            <View>
                {discussions.map((discussion) => (
                    <DiscussionLink
                        key={discussion.id}
                        discussion={discussion}
                    />
                ))}
                {discussions.length === 0 && <SecondaryText>{intl.formatMessage(messages.empty)}</SecondaryText>}
            </View>
            <ErrorNotice error={query.error}/>
            {discussions.length < document.discussionCount && (
                <Button
                    label={intl.formatMessage(messages.showOlder)}
                    variant='link'
                    isCompact={true}
                    isLoading={query.isFetching}
                    onPress={() => (isPaging ? query.fetchNextPage() : setIsPaging(true))}
                />
            )}
            <Button
                label={intl.formatMessage(conversationMessages.newDiscussion)}
                icon='forum-outline'
                variant='tinted'
                isCompact={true}
                onPress={() => navigation.navigate('NewDiscussion', {documentId: document.id})}
                testID='document_detail.new_discussion.button'
            />
        </Section>
    );
}
