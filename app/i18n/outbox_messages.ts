import {defineMessages} from './define_messages';
import {formatError} from './error_messages';

import type {OutboxItem} from '@typings/outbox';
import type {IntlShape} from 'react-intl';

const messages = defineMessages({
    scan: {id: 'outbox.kind.scan', defaultMessage: 'Scan, {pageCount, plural, one {# page} other {# pages}}'},
    upload: {id: 'outbox.kind.upload', defaultMessage: 'File upload'},
    fileReplacement: {id: 'outbox.kind.file_replacement', defaultMessage: 'File replacement'},
    comment: {id: 'outbox.kind.comment', defaultMessage: 'Comment: {body}'},
    message: {id: 'outbox.kind.message', defaultMessage: 'Message: {body}'},
    approve: {id: 'outbox.kind.approve', defaultMessage: 'Approval'},
    reject: {id: 'outbox.kind.reject', defaultMessage: 'Rejection'},
    forward: {id: 'outbox.kind.forward', defaultMessage: 'Forwarding'},
    supplement: {id: 'outbox.kind.supplement', defaultMessage: 'Supplement'},
    sending: {id: 'outbox.state.sending', defaultMessage: 'Sending to the server…'},
    offline: {id: 'outbox.state.offline', defaultMessage: 'Will be sent when you are connected.'},
    retrying: {id: 'outbox.state.retrying', defaultMessage: '{reason} Paraph will keep trying.'},
    queued: {id: 'outbox.state.queued', defaultMessage: 'Waiting for an earlier item.'},
});

/** Returns what the item does, such as "Scan, 3 pages". */
export function describeOutboxItem(intl: IntlShape, item: OutboxItem) {
    switch (item.kind) {
        case 'scan':
        case 'upload':
        case 'fileReplacement':
            return intl.formatMessage(messages[item.kind], {pageCount: item.files.length});
        case 'comment':
        case 'message':
            return intl.formatMessage(messages[item.kind], {body: item.payload.body});
        case 'taskAction':
            return intl.formatMessage(messages[item.payload.action]);
    }
}

/** Returns why the item is still in the outbox. */
export function describeOutboxState(intl: IntlShape, {state, error}: OutboxItem, isOnline: boolean) {
    const reason = error && formatError(intl, error);
    if (state === 'failed' && reason) {
        return reason;
    }
    if (state === 'sending') {
        return intl.formatMessage(messages.sending);
    }
    if (!isOnline) {
        return intl.formatMessage(messages.offline);
    }
    return intl.formatMessage(reason ? messages.retrying : messages.queued, {reason});
}
