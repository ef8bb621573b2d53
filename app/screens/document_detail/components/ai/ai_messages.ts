import {defineMessages} from '@i18n/define_messages';
import {formatError} from '@i18n/error_messages';

import type {AiRunError} from '@typings/api';
import type {IntlShape} from 'react-intl';

export const methodMessages = defineMessages({
    language_model: {id: 'ai.method.language_model', defaultMessage: 'Language model'},
    key_sentences: {id: 'ai.method.key_sentences', defaultMessage: 'Key sentences'},
    field_extraction: {id: 'ai.method.field_extraction', defaultMessage: 'Built-in field extraction'},
    text_cleanup: {id: 'ai.method.text_cleanup', defaultMessage: 'Built-in text cleanup'},
});

export const aiMessages = defineMessages({
    modelCaution: {id: 'ai.model_caution', defaultMessage: 'A language model can make mistakes. Check important details in the document.'},
});

const modelFaultMessages = defineMessages({
    model_unreachable: {id: 'ai.error.model_unreachable', defaultMessage: 'The language model cannot be reached. Try again later or contact your administrator.'},
    model_timeout: {id: 'ai.error.model_timeout', defaultMessage: 'The language model took too long to answer.'},
    model_overloaded: {id: 'ai.error.model_overloaded', defaultMessage: 'The language model is busy. Try again in a few minutes.'},
    model_server_error: {id: 'ai.error.model_server_error', defaultMessage: 'The language model reported an error. Try again later.'},
    model_request_rejected: {id: 'ai.error.model_request_rejected', defaultMessage: 'The language model refused the request. Ask your administrator to check its settings.'},
    model_context_overflow: {id: 'ai.error.model_context_overflow', defaultMessage: 'The text does not fit the language model. Ask your administrator to check its context size.'},
    model_output_truncated: {id: 'ai.error.model_output_truncated', defaultMessage: 'The language model’s answer was cut off.'},
    model_output_invalid: {id: 'ai.error.model_output_invalid', defaultMessage: 'The language model’s answer could not be read.'},
});

function isModelFault(code: AiRunError): code is keyof typeof modelFaultMessages {
    return code in modelFaultMessages;
}

export function formatRunError(intl: IntlShape, code: AiRunError) {
    return isModelFault(code) ? intl.formatMessage(modelFaultMessages[code]) : formatError(intl, {code});
}
