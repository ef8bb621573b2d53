import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard, View} from 'react-native';

import {applyBulkRequest} from '@actions/remote/document_writes';
import {useAppDispatch} from '@hooks/store';
import {useIdempotencyKeys} from '@hooks/use_idempotency_keys';
import {useSubmit} from '@hooks/use_submit';
import {actionMessages} from '@i18n/action_messages';
import {defineMessages} from '@i18n/define_messages';

import {AppText} from '../app_text';
import {ErrorNotice} from '../error_notice';
import {OptionRow} from '../option_row';
import {FormSheet} from '../sheet/form_sheet';

import {BulkForwardForm} from './bulk_forward_form';
import {BulkMoveForm} from './bulk_move_form';
import {BulkResultSheet} from './bulk_result_sheet';
import {BulkUpdateForm} from './bulk_update_form';

import type {BulkItemResult, BulkRequest, Document} from '@typings/api';
import type {AppError} from '@typings/result';

type Props = {
    documents: Document[];
    onCancel: () => void;

    /** Called when the user closes the result list. */
    onDone: () => void;
};

const messages = defineMessages({
    title: {id: 'bulk.title', defaultMessage: 'Bulk actions'},
    count: {id: 'bulk.count', defaultMessage: '{documentCount, plural, one {# document} other {# documents}} selected'},
    update: {id: 'bulk.update', defaultMessage: 'Update a field'},
});

const ACTIONS = [
    {name: 'move', icon: 'folder-move-outline', message: actionMessages.move},
    {name: 'update', icon: 'pencil-outline', message: messages.update},
    {name: 'forward', icon: 'arrow-right', message: actionMessages.forward},
] as const;

export function BulkSheet({documents, onCancel, onDone}: Props) {
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const getIdempotencyKey = useIdempotencyKeys();
    const [action, setAction] = useState<typeof ACTIONS[number]>();
    const [fieldText, setFieldText] = useState('');
    const [results, setResults] = useState<BulkItemResult[]>();
    const [error, setError] = useState<AppError>();

    const [submitRequests, isSubmitting] = useSubmit(async (requests: BulkRequest[]) => {
        Keyboard.dismiss();
        const responses = await Promise.all(requests.map((request) => (
            dispatch(applyBulkRequest(request, getIdempotencyKey(request)))
        )));
        const requestError = responses.find((response) => response.error)?.error;
        setError(requestError);
        if (!requestError) {
            setResults(responses.flatMap((response) => response.data ?? []));
        }
    });

    if (results) {
        return (
            <BulkResultSheet
                documents={documents}
                results={results}
                onClose={onDone}
            />
        );
    }

    const formProps = {documents, isSubmitting, onSubmit: submitRequests};
    return (
        <FormSheet
            title={intl.formatMessage(action?.message ?? messages.title)}
            hasChanges={fieldText !== '' || isSubmitting}
            onClose={onCancel}
            testID='bulk_sheet'
        >
            <AppText color='secondaryText'>
                {intl.formatMessage(messages.count, {documentCount: documents.length})}
            </AppText>
            <ErrorNotice error={error}/>
            {!action && (
                <View>
                    {ACTIONS.map((option) => (
                        <OptionRow
                            key={option.name}
                            icon={option.icon}
                            label={intl.formatMessage(option.message)}
                            onPress={() => setAction(option)}
                            testID={`bulk_sheet.${option.name}.option`}
                        />
                    ))}
                </View>
            )}
            {action?.name === 'move' && <BulkMoveForm {...formProps}/>}
            {action?.name === 'forward' && <BulkForwardForm {...formProps}/>}
            {action?.name === 'update' && (
                <BulkUpdateForm
                    {...formProps}
                    text={fieldText}
                    onChangeText={setFieldText}
                />
            )}
        </FormSheet>
    );
}
