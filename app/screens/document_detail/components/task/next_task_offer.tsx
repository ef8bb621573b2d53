import {useIntl} from 'react-intl';

import {Button} from '@components/button';
import {SecondaryText} from '@components/secondary_text';
import {useAppSelector} from '@hooks/store';
import {useAppNavigation} from '@hooks/use_app_navigation';
import {useInbox} from '@hooks/use_inbox';
import {defineMessages} from '@i18n/define_messages';
import {selectQueuedDecision} from '@selectors/outbox';

type Props = {
    currentDocumentId: string;
};

const messages = defineMessages({
    next: {id: 'task.next', defaultMessage: 'Next task'},
    nextTitle: {id: 'task.next_title', defaultMessage: 'Up next: {title}'},
    inbox: {id: 'task.back_to_inbox', defaultMessage: 'Back to Inbox'},
});

/** Offers the undecided Inbox task with the earliest due time. */
export function NextTaskOffer({currentDocumentId}: Props) {
    const intl = useIntl();
    const navigation = useAppNavigation();
    const tasks = useInbox().data;
    const nextTask = useAppSelector((state) => tasks?.find(({documentId}) => (
        documentId !== currentDocumentId && !selectQueuedDecision(state, documentId)
    )));

    if (!nextTask) {
        return (
            <Button
                label={intl.formatMessage(messages.inbox)}
                variant='tinted'
                onPress={() => navigation.popTo('Tabs', {screen: 'Inbox'})}
            />
        );
    }
    return (
        <>
            <SecondaryText numberOfLines={1}>
                {intl.formatMessage(messages.nextTitle, {title: nextTask.document.title})}
            </SecondaryText>
            <Button
                label={intl.formatMessage(messages.next)}
                icon='arrow-right'
                onPress={() => navigation.replace('DocumentDetail', {documentId: nextTask.documentId})}
                testID='document_detail.next_task.button'
            />
        </>
    );
}
