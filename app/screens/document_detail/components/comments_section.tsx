import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {Button} from '@components/button';
import {PostRow} from '@components/conversation/post_row';
import {QueuedPostRow} from '@components/conversation/queued_post_row';
import {SecondaryText} from '@components/secondary_text';
import {Section} from '@components/section';
import {useAppSelector} from '@hooks/store';
import {useAppNavigation} from '@hooks/use_app_navigation';
import {conversationMessages} from '@i18n/conversation_messages';
import {selectQueuedComments} from '@selectors/posts';

import type {DocumentDetail} from '@typings/api';

type Props = {
    document: DocumentDetail;
};

const SHOWN_COMMENT_COUNT = 3;
const MAX_LINE_COUNT = 6;

export function CommentsSection({document: {id: documentId, latestComments, commentCount}}: Props) {
    const intl = useIntl();
    const navigation = useAppNavigation();
    const queuedComments = useAppSelector((state) => selectQueuedComments(state, documentId));

    return (
        <Section
            title={intl.formatMessage(conversationMessages.comments)}
            action={commentCount > 0 && (
                <Button
                    label={intl.formatMessage(conversationMessages.showAll, {count: commentCount})}
                    variant='link'
                    isCompact={true}
                    onPress={() => navigation.navigate('Comments', {documentId})}
                    testID='document_detail.all_comments.button'
                />
            )}
            testID='document_detail.comments'
        >
            <View>
                {latestComments.slice(0, SHOWN_COMMENT_COUNT).reverse().map((comment) => (
                    <PostRow
                        key={comment.id}
                        post={comment}
                        maxLineCount={MAX_LINE_COUNT}
                    />
                ))}
                {queuedComments.map((item) => (
                    <QueuedPostRow
                        key={item.id}
                        item={item}
                    />
                ))}
                {latestComments.length + queuedComments.length === 0 && (
                    <SecondaryText>{intl.formatMessage(conversationMessages.noComments)}</SecondaryText>
                )}
            </View>
            <Button
                label={intl.formatMessage({id: 'comments.add', defaultMessage: 'Add a comment'})}
                icon='message-text-outline'
                variant='tinted'
                isCompact={true}
                onPress={() => navigation.navigate('Comments', {documentId, shouldFocusComposer: true})}
                testID='document_detail.add_comment.button'
            />
        </Section>
    );
}
