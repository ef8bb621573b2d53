import {defineMessages} from './define_messages';

export const commonMessages = defineMessages({
    back: {id: 'common.back', defaultMessage: 'Back'},
    cancel: {id: 'common.cancel', defaultMessage: 'Cancel'},
    close: {id: 'common.close', defaultMessage: 'Close'},
    delete: {id: 'common.delete', defaultMessage: 'Delete'},
    discard: {id: 'common.discard', defaultMessage: 'Discard'},
    done: {id: 'common.done', defaultMessage: 'Done'},
    edit: {id: 'common.edit', defaultMessage: 'Edit'},
    retry: {id: 'common.retry', defaultMessage: 'Retry'},
    save: {id: 'common.save', defaultMessage: 'Save'},
});
