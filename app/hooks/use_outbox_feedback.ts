import {addListener, isAnyOf} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {useIntl} from 'react-intl';

import {useSnackBar} from '@context/snack_bar';
import {defineMessages} from '@i18n/define_messages';
import {formatError} from '@i18n/error_messages';
import {outboxItemSaved, outboxItemSent} from '@store/outbox';

import {useAppStore} from './store';
import {useAppNavigation} from './use_app_navigation';

import type {CreatedDocument} from '@typings/api';
import type {AppError} from '@typings/result';

const taskResultMessages = defineMessages({
    approve: {id: 'task.result.approve', defaultMessage: 'You approved “{title}”.'},
    reject: {id: 'task.result.reject', defaultMessage: 'You rejected “{title}”.'},
    forward: {id: 'task.result.forward', defaultMessage: 'You forwarded “{title}”.'},
    supplement: {id: 'task.result.supplement', defaultMessage: 'You supplemented “{title}”.'},
});

/** Shows a snack bar when the server accepts an upload or a task action, and when an outbox item fails. */
export function useOutboxFeedback() {
    const intl = useIntl();
    const store = useAppStore();
    const navigation = useAppNavigation();
    const showSnackBar = useSnackBar();

    useEffect(() => {
        function announceDocument({documentId, displayId, folderName}: CreatedDocument) {
            if (folderName === null) {
                const text = intl.formatMessage({id: 'outbox.filed_hidden', defaultMessage: '{displayId} was filed in a folder that you cannot open.'}, {displayId});
                showSnackBar({tone: 'success', text});
                return;
            }
            showSnackBar({
                tone: 'success',
                text: intl.formatMessage({id: 'outbox.filed', defaultMessage: '{displayId} was filed in {folderName}.'}, {displayId, folderName}),
                action: {
                    label: intl.formatMessage({id: 'common.open', defaultMessage: 'Open'}),
                    onPress: () => navigation.push('DocumentDetail', {documentId}),
                },
            });
        }

        function announceFailure(error: AppError) {
            showSnackBar({
                tone: 'error',
                text: intl.formatMessage({id: 'outbox.failed', defaultMessage: 'Not sent. {reason}'}, {reason: formatError(intl, error)}),
                action: {
                    label: intl.formatMessage({id: 'outbox.title', defaultMessage: 'Outbox'}),
                    onPress: () => navigation.navigate('Outbox'),
                },
            });
        }

        return store.dispatch(addListener({
            matcher: isAnyOf(outboxItemSent, outboxItemSaved),
            effect(action) {
                if (outboxItemSent.match(action) && 'displayId' in action.payload.response) {
                    announceDocument(action.payload.response);
                } else if (outboxItemSent.match(action) && action.payload.item.kind === 'fileReplacement') {
                    const text = intl.formatMessage({id: 'document_action.replace_file.success', defaultMessage: 'File replaced.'});
                    showSnackBar({tone: 'success', text});
                } else if (outboxItemSent.match(action) && action.payload.item.kind === 'taskAction') {
                    const {title, payload} = action.payload.item;
                    const text = intl.formatMessage(taskResultMessages[payload.action], {title});
                    showSnackBar({tone: 'success', text});
                } else if (outboxItemSaved.match(action) && action.payload.state === 'failed' && action.payload.error) {
                    announceFailure(action.payload.error);
                }
            },
        }));
    }, [intl, navigation, showSnackBar, store]);
}
