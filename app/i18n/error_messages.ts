import {defineMessages} from './define_messages';

import type {AppError} from '@typings/result';
import type {IntlShape, MessageDescriptor} from 'react-intl';

const messages = defineMessages({
    account_disabled: {id: 'error.account_disabled', defaultMessage: 'This account is disabled. Contact your administrator.'},
    ai_action_unavailable: {id: 'error.ai_action_unavailable', defaultMessage: 'This action is no longer available for this document.'},
    assignee_not_eligible: {id: 'error.assignee_not_eligible', defaultMessage: 'This person cannot take this document at that stage.'},
    camera_failed: {id: 'error.camera_failed', defaultMessage: 'The camera could not take this page. Try again.'},
    document_has_no_text: {id: 'error.document_has_no_text', defaultMessage: 'This document has no readable text.'},
    document_read_forbidden: {id: 'error.document_read_forbidden', defaultMessage: 'You do not have access to this document.'},
    document_too_long: {id: 'error.document_too_long', defaultMessage: 'This document is too long. AI works with up to 200 pages and 2 million characters.'},
    document_type_not_found: {id: 'error.document_type_not_found', defaultMessage: 'This document type no longer exists. Choose another one.'},
    document_write_forbidden: {id: 'error.document_write_forbidden', defaultMessage: 'You cannot change documents in this folder.'},
    environment_inactive: {id: 'error.environment_inactive', defaultMessage: 'Your organisation has no active environment. Contact your administrator.'},
    environment_not_found: {id: 'error.environment_not_found', defaultMessage: 'There is no environment at this address. Check the spelling.'},
    file_empty: {id: 'error.file_empty', defaultMessage: 'This file is empty.'},
    file_too_large: {id: 'error.file_too_large', defaultMessage: 'A file can be up to 100 MB.'},
    folder_write_forbidden: {id: 'error.folder_write_forbidden', defaultMessage: 'You cannot add documents to that folder.'},
    forward_stage_invalid: {id: 'error.forward_stage_invalid', defaultMessage: 'This document cannot be forwarded to that stage.'},
    image_too_large: {id: 'error.image_too_large', defaultMessage: 'An image can be up to 100 megapixels.'},
    internal_error: {id: 'error.internal_error', defaultMessage: 'Something went wrong. Try again in a moment.'},
    locked_by_final_approval: {id: 'error.locked_by_final_approval', defaultMessage: 'This cannot be changed after the final approval.'},
    locked_by_stage_approval: {id: 'error.locked_by_stage_approval', defaultMessage: 'A stage is already approved. Withdraw the document to change this.'},
    metadata_invalid: {id: 'error.metadata_invalid', defaultMessage: 'A required field is empty or a value is not valid.'},
    network_error: {id: 'error.network_error', defaultMessage: 'Cannot reach the server. Check your connection.'},
    not_found: {id: 'error.not_found', defaultMessage: 'This item no longer exists.'},
    page_too_large: {id: 'error.page_too_large', defaultMessage: 'A page can be up to 2 MB.'},
    page_unreadable: {id: 'error.page_unreadable', defaultMessage: 'Page {pageNumber} cannot be read. Scan it again.'},
    participant_cannot_read: {id: 'error.participant_cannot_read', defaultMessage: 'One of the participants no longer has access to this document.'},
    passcode_missing: {id: 'error.passcode_missing', defaultMessage: 'The app lock needs a passcode on this phone. Set one in its settings.'},
    preview_unavailable: {id: 'error.preview_unavailable', defaultMessage: 'This file has no preview. You can still download it.'},
    preceding_item_discarded: {id: 'error.preceding_item_discarded', defaultMessage: 'You discarded the change that came before this. Retry sends it without that change.'},
    request_timeout: {id: 'error.request_timeout', defaultMessage: 'The server took too long to answer.'},
    request_too_large: {id: 'error.request_too_large', defaultMessage: 'This is larger than the server accepts.'},
    search_timeout: {id: 'error.search_timeout', defaultMessage: 'This search takes too long. Add a less common word or a condition.'},
    sign_in_code_invalid: {id: 'error.sign_in_code_invalid', defaultMessage: 'This code is wrong or has expired.'},
    sso_account_not_found: {id: 'error.sso_account_not_found', defaultMessage: 'This email has no account in Paraph. Contact your administrator.'},
    sso_denied: {id: 'error.sso_denied', defaultMessage: 'The sign-in was cancelled or not allowed.'},
    sso_email_unverified: {id: 'error.sso_email_unverified', defaultMessage: 'Your organisation has not verified this email. Contact your administrator.'},
    sso_failed: {id: 'error.sso_failed', defaultMessage: 'The sign-in did not finish, or it took too long. Try again.'},
    sso_provider_unavailable: {id: 'error.sso_provider_unavailable', defaultMessage: 'Your organisation’s sign-in page is not responding. Try again in a moment.'},
    sso_required: {id: 'error.sso_required', defaultMessage: 'Your organisation now uses single sign-on. Go back and sign in again.'},
    status_conflict: {id: 'error.status_conflict', defaultMessage: 'The document’s current status does not allow this.'},
    storage_failed: {id: 'error.storage_failed', defaultMessage: 'Could not save on this device. Free up some space and try again.'},
    supplement_empty: {id: 'error.supplement_empty', defaultMessage: 'Attach a file or change a field.'},
    task_not_assigned: {id: 'error.task_not_assigned', defaultMessage: 'This task is not assigned to you.'},
    task_not_open: {id: 'error.task_not_open', defaultMessage: 'This task is already closed.'},
    too_many_code_attempts: {id: 'error.too_many_code_attempts', defaultMessage: 'Too many wrong codes. Ask for a new one.'},
    too_many_filters: {id: 'error.too_many_filters', defaultMessage: 'You can save up to {maxFilterCount} filters. Delete one first.'},
    too_many_pages: {id: 'error.too_many_pages', defaultMessage: 'A scan can have up to 30 pages.'},
    too_many_sign_in_codes: {id: 'error.too_many_sign_in_codes', defaultMessage: 'Too many codes were requested. Try again in 15 minutes.'},
    unauthenticated: {id: 'error.unauthenticated', defaultMessage: 'Your session has ended. Sign in again.'},
    unlock_failed: {id: 'error.unlock_failed', defaultMessage: 'The phone could not confirm that it is you. Try again.'},
    unpacked_file_too_large: {id: 'error.unpacked_file_too_large', defaultMessage: 'An Office file can be up to 500 MB when unpacked.'},
    validation_failed: {id: 'error.validation_failed', defaultMessage: 'Some of the entered values are not valid.'},
    version_conflict: {id: 'error.version_conflict', defaultMessage: 'Document changed by someone else.'},
});

const messagesByCode: Partial<Record<AppError['code'], MessageDescriptor>> = messages;

/** Translates an error. A code that this app version does not know gets the generic message. */
export function formatError(intl: IntlShape, error: AppError) {
    return intl.formatMessage(messagesByCode[error.code] ?? messages.internal_error, error.details);
}
