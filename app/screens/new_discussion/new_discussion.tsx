import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';

import {useCreateDiscussionMutation} from '@client/rest/discussions';
import {KeyboardAvoidingScreen} from '@components/conversation/keyboard_avoiding_screen';
import {DiscardGuard} from '@components/form/discard_guard';
import {useHardwareBack} from '@hooks/use_hardware_back';
import {useIdempotencyKeys} from '@hooks/use_idempotency_keys';
import {conversationMessages} from '@i18n/conversation_messages';
import {toAppError} from '@utils/errors';

import {DiscussionForm, type DiscussionFormValues} from './components/discussion_form';
import {ParticipantPicker} from './components/participant_picker';

import type {RootScreenProps} from '@typings/navigation';

export function NewDiscussionScreen({navigation, route: {params: {documentId}}}: RootScreenProps<'NewDiscussion'>) {
    const intl = useIntl();
    const getIdempotencyKey = useIdempotencyKeys();
    const [values, setValues] = useState<DiscussionFormValues>({title: '', visibility: 'public', participants: []});
    const [isPicking, setIsPicking] = useState(false);
    const [createDiscussion, {data: discussion, error, isLoading}] = useCreateDiscussionMutation();
    const closePicker = () => setIsPicking(false);

    useHardwareBack(closePicker, isPicking);
    useEffect(() => {
        if (discussion) {
            navigation.replace('Discussion', {documentId, discussionId: discussion.id});
        }
    }, [discussion, documentId, navigation]);

    function changeValues(changes: Partial<DiscussionFormValues>) {
        setValues({...values, ...changes});
    }

    function submitDiscussion() {
        const {title, visibility, participants} = values;
        const request = {documentId, title, visibility, participantIds: participants.map(({id}) => id)};
        createDiscussion({...request, idempotencyKey: getIdempotencyKey(request)});
    }

    return (
        <KeyboardAvoidingScreen
            title={intl.formatMessage(conversationMessages[isPicking ? 'participants' : 'newDiscussion'])}
            onBack={isPicking ? closePicker : navigation.goBack}
            testID='new_discussion.screen'
        >
            {isPicking ? (
                <ParticipantPicker
                    documentId={documentId}
                    participants={values.participants}
                    onChange={(participants) => changeValues({participants})}
                    onDone={closePicker}
                />
            ) : (
                <DiscussionForm
                    values={values}
                    error={error && toAppError(error)}
                    isSubmitting={isLoading}
                    onChange={changeValues}
                    onPickParticipants={() => setIsPicking(true)}
                    onSubmit={submitDiscussion}
                />
            )}
            <DiscardGuard
                hasChanges={!discussion && (values.title !== '' || values.participants.length > 0)}
                isSaved={false}
            />
        </KeyboardAvoidingScreen>
    );
}
