import {useState} from 'react';
import {useIntl} from 'react-intl';

import {AppText} from '@components/app_text';
import {ForwardFields} from '@components/form/forward_fields';
import {TextField} from '@components/form/text_field';
import {FormSheet} from '@components/sheet/form_sheet';
import {useServices} from '@context/services';
import {MAX_NOTE_LENGTH, MIN_REJECT_REASON_LENGTH} from '@contract/limits';
import {useDraft} from '@hooks/use_draft';
import {useSubmit} from '@hooks/use_submit';
import {actionMessages} from '@i18n/action_messages';
import {defineMessages} from '@i18n/define_messages';
import {resolveForwardChoice, type ForwardChoice} from '@utils/forward_choice';

import {WriteButton} from '../write_button';

import {ChangedApprovalsNotice} from './changed_approvals_notice';
import {taskMessages} from './task_messages';
import {useTaskSubmission} from './use_task_submission';

import type {ShownVersion} from '../../use_shown_version';
import type {DocumentDetail} from '@typings/api';
import type {OutboxItemOfKind, TaskDecision} from '@typings/outbox';

export type DecisionRequest = {
    action: 'approve' | 'reject' | 'forward';

    /** The failed decision that this one replaces. */
    editedItem?: OutboxItemOfKind<'taskAction'>;
};

type Props = DecisionRequest & {
    document: DocumentDetail;
    shownVersion: ShownVersion;
    onDecided: () => void;
    onClose: () => void;
};

type DecisionInput = {text: string; choice?: ForwardChoice};

const messages = defineMessages({
    reason: {id: 'task.reason', defaultMessage: 'Reason'},
    reasonTooShort: {id: 'task.reason_too_short', defaultMessage: 'Give a reason of at least {minLength} characters.'},
    forwardHint: {id: 'task.forward_hint', defaultMessage: 'Forwarding does not count as your approval.'},
});

function getInitialInput(decision: TaskDecision | undefined): DecisionInput {
    if (decision?.action === 'forward') {
        return {text: decision.note ?? '', choice: {stageId: decision.stageId, assigneeId: decision.assigneeId}};
    }
    return {text: decision?.action === 'reject' ? decision.reason : decision?.note ?? ''};
}

/** Returns undefined while the input is incomplete. */
function buildDecision(
    action: DecisionRequest['action'],
    text: string,
    {stageId, assigneeId}: ForwardChoice,
): TaskDecision | undefined {
    switch (action) {
        case 'approve':
            return {action, note: text};
        case 'reject':
            return text.length >= MIN_REJECT_REASON_LENGTH ? {action, reason: text} : undefined;
        case 'forward':
            return stageId && assigneeId ? {action, stageId, assigneeId, note: text} : undefined;
    }
}

export function DecisionSheet({action, editedItem, document, shownVersion, onDecided, onClose}: Props) {
    const intl = useIntl();
    const {playHapticFeedback} = useServices();
    const draft = useDraft(`${action}/${document.id}`, getInitialInput(editedItem?.payload), editedItem);
    const {enqueueAction, isTaskClosed, error} = useTaskSubmission(document, shownVersion.version, draft.enqueueDraft);
    const [isValidated, setIsValidated] = useState(false);

    const {text} = draft.value;
    const choice = resolveForwardChoice(document.forwardTargets, draft.value.choice);
    const decision = buildDecision(action, text.trim(), choice);
    const isRejection = action === 'reject';
    const reasonError = intl.formatMessage(messages.reasonTooShort, {minLength: MIN_REJECT_REASON_LENGTH});

    const [submitDecision, isSubmitting] = useSubmit(async () => {
        setIsValidated(!decision);
        if (decision && await enqueueAction(decision)) {
            playHapticFeedback('decision');
            onDecided();
            onClose();
        }
    });

    function cancelDecision() {
        draft.discardDraft();
        onClose();
    }

    return (
        <FormSheet
            title={intl.formatMessage(actionMessages[action])}
            hasChanges={text.trim() !== ''}
            onClose={cancelDecision}
            testID='task_sheet'
        >
            <AppText color='secondaryText'>{document.title}</AppText>
            <ChangedApprovalsNotice events={document.movementEvents}/>
            {action === 'forward' && (
                <>
                    <AppText size='small'>{intl.formatMessage(messages.forwardHint)}</AppText>
                    <ForwardFields
                        targets={document.forwardTargets}
                        choice={choice}
                        isValidated={isValidated}
                        onChange={(newChoice) => draft.setValue({text, choice: newChoice})}
                    />
                </>
            )}
            <TextField
                label={intl.formatMessage(isRejection ? messages.reason : taskMessages.note)}
                value={text}
                error={isRejection && isValidated && !decision ? reasonError : undefined}
                multiline={true}
                maxLength={MAX_NOTE_LENGTH}
                onChangeText={(newText) => draft.setValue({text: newText, choice})}
                testID='task_sheet.text.input'
            />
            <WriteButton
                shownVersion={shownVersion}
                error={error}
                label={intl.formatMessage(actionMessages[action])}
                variant={isRejection ? 'destructive' : 'filled'}
                isDisabled={isTaskClosed}
                isLoading={isSubmitting}
                onPress={submitDecision}
                testID='task_sheet.submit.button'
            />
        </FormSheet>
    );
}
