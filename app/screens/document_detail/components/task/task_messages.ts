import {defineMessages} from '@i18n/define_messages';

export const taskMessages = defineMessages({
    note: {id: 'task.note', defaultMessage: 'Note (optional)'},
    changedAfterApproval: {id: 'task.changed_after_approval', defaultMessage: 'Changed after approval'},
});
