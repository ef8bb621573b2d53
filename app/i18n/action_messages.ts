import {defineMessages} from './define_messages';

export const actionMessages = defineMessages({
    approve: {id: 'task.approve', defaultMessage: 'Approve'},
    reject: {id: 'task.reject', defaultMessage: 'Reject'},
    supplement: {id: 'task.supplement', defaultMessage: 'Supplement'},
    forward: {id: 'task.forward', defaultMessage: 'Forward'},
    move: {id: 'document_action.move', defaultMessage: 'Move to folder'},
    replace_file: {id: 'document_action.replace_file', defaultMessage: 'Replace the file'},
    withdraw: {id: 'document_action.withdraw', defaultMessage: 'Withdraw'},
    submit: {id: 'document_action.submit', defaultMessage: 'Submit'},
    archive: {id: 'document_action.archive', defaultMessage: 'Archive'},
    restore: {id: 'document_action.restore', defaultMessage: 'Restore'},
});
