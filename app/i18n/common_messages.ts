import {defineMessages} from './define_messages';

export const commonMessages = defineMessages({
    back: {id: 'common.back', defaultMessage: 'Back'},
    cancel: {id: 'common.cancel', defaultMessage: 'Cancel'},
    chooseFile: {id: 'common.choose_file', defaultMessage: 'Choose a file'},
    close: {id: 'common.close', defaultMessage: 'Close'},
    delete: {id: 'common.delete', defaultMessage: 'Delete'},
    discard: {id: 'common.discard', defaultMessage: 'Discard'},
    done: {id: 'common.done', defaultMessage: 'Done'},
    edit: {id: 'common.edit', defaultMessage: 'Edit'},
    next: {id: 'common.next', defaultMessage: 'Next'},
    notSet: {id: 'common.not_set', defaultMessage: 'Not set'},
    openSettings: {id: 'common.open_settings', defaultMessage: 'Open settings'},
    page: {id: 'common.page', defaultMessage: 'Page {pageNumber}'},
    pageOfCount: {id: 'common.page_of_count', defaultMessage: 'Page {pageNumber} of {pageCount}'},
    retry: {id: 'common.retry', defaultMessage: 'Retry'},
    save: {id: 'common.save', defaultMessage: 'Save'},
});
