import {defineMessages} from '@i18n/define_messages';

export const taskActionMessages = defineMessages({
    approve: {id: 'task.approve', defaultMessage: 'Approve'},
    reject: {id: 'task.reject', defaultMessage: 'Reject'},
});
