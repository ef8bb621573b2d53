import {defineMessages} from './define_messages';

export const statusMessages = defineMessages({
    draft: {id: 'status.draft', defaultMessage: 'Draft'},
    in_process: {id: 'status.in_process', defaultMessage: 'In process'},
    approved: {id: 'status.approved', defaultMessage: 'Approved'},
    rejected: {id: 'status.rejected', defaultMessage: 'Rejected'},
    archived: {id: 'status.archived', defaultMessage: 'Archived'},
});
