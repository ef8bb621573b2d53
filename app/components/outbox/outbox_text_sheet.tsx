import {useState} from 'react';
import {useIntl} from 'react-intl';

import {MAX_POST_LENGTH} from '@contract/limits';
import {useDraft} from '@hooks/use_draft';
import {useSubmit} from '@hooks/use_submit';
import {commonMessages} from '@i18n/common_messages';

import {Button} from '../button';
import {ErrorNotice} from '../error_notice';
import {TextField} from '../form/text_field';
import {FormSheet} from '../sheet/form_sheet';

import type {OutboxItemOfKind} from '@typings/outbox';
import type {AppError} from '@typings/result';

type Props = {
    item: OutboxItemOfKind<'comment' | 'message'>;
    onClose: () => void;
};

function replaceBody<Item extends Props['item']>(item: Item, body: string): Item {
    return {...item, payload: {...item.payload, body}};
}

/** Edits the text of a failed comment or message, and sends it again. */
export function OutboxTextSheet({item, onClose}: Props) {
    const intl = useIntl();
    const {value, setValue, discardDraft, enqueueDraft} = useDraft(item.kind, {body: item.payload.body}, item);
    const [error, setError] = useState<AppError>();
    const body = value.body.trim();

    const [submitText, isSubmitting] = useSubmit(async () => {
        const result = await enqueueDraft(replaceBody(item, body));
        setError(result.error);
        if (result.data) {
            onClose();
        }
    });

    function cancelEdit() {
        discardDraft();
        onClose();
    }

    return (
        <FormSheet
            title={intl.formatMessage(commonMessages.edit)}
            hasChanges={body !== item.payload.body}
            onClose={cancelEdit}
        >
            <TextField
                label={intl.formatMessage({id: 'outbox.edit.text', defaultMessage: 'Text'})}
                value={value.body}
                multiline={true}
                maxLength={MAX_POST_LENGTH}
                onChangeText={(text) => setValue({body: text})}
                testID='outbox_item.text.input'
            />
            <ErrorNotice error={error}/>
            <Button
                label={intl.formatMessage({id: 'outbox.edit.send', defaultMessage: 'Send again'})}
                isDisabled={body === ''}
                isLoading={isSubmitting}
                onPress={submitText}
                testID='outbox_item.send.button'
            />
        </FormSheet>
    );
}
