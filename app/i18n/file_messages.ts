import {defineMessages} from './define_messages';

export const fileMessages = defineMessages({
    approvalSheet: {id: 'file.approval_sheet', defaultMessage: 'Approval sheet'},
    download: {id: 'file.download', defaultMessage: 'Download'},
    downloadNamed: {id: 'file.download_named', defaultMessage: 'Download {fileName}'},
    textPending: {id: 'file.text_pending', defaultMessage: 'Reading the text…'},
    textReady: {id: 'file.text_ready', defaultMessage: 'Text is searchable'},
});

export const unavailableReasonMessages = defineMessages({
    password_protected: {id: 'file.unavailable.password_protected', defaultMessage: 'This file has a password, so it cannot be previewed or searched.'},
    damaged: {id: 'file.unavailable.damaged', defaultMessage: 'This file is damaged, so it cannot be previewed or searched.'},
    unsupported_format: {id: 'file.unavailable.unsupported_format', defaultMessage: 'Files of this type cannot be previewed or searched.'},
    no_text: {id: 'file.unavailable.no_text', defaultMessage: 'No readable text was found in this file.'},
    text_too_long: {id: 'file.unavailable.text_too_long', defaultMessage: 'This file has too much text to search.'},
    extraction_failed: {id: 'file.unavailable.extraction_failed', defaultMessage: 'The text of this file could not be read.'},
});
