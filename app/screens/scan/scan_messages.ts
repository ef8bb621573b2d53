import {defineMessages} from '@i18n/define_messages';

export const scanMessages = defineMessages({
    chooseFile: {id: 'scan.choose_file', defaultMessage: 'Choose a file'},
    next: {id: 'scan.next', defaultMessage: 'Next'},
});
