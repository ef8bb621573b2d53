export const STATUS_BY_ERROR_CODE = {
  malformed_request: 400,

  unauthenticated: 401,
  refresh_token_invalid: 401,

  account_disabled: 403,
  administrator_required: 403,
  ai_action_unavailable: 403,
  document_read_forbidden: 403,
  document_write_forbidden: 403,
  folder_write_forbidden: 403,
  locked_by_final_approval: 403,
  locked_by_stage_approval: 403,
  sso_account_not_found: 403,
  sso_denied: 403,
  sso_email_unverified: 403,
  sso_required: 403,
  task_not_assigned: 403,

  environment_not_found: 404,
  not_found: 404,

  duplicate_value: 409,
  last_administrator: 409,
  option_in_use: 409,
  record_in_use: 409,
  status_conflict: 409,
  task_not_open: 409,
  version_conflict: 409,

  file_too_large: 413,
  csv_too_large: 413,
  image_too_large: 413,
  page_too_large: 413,
  request_too_large: 413,
  unpacked_file_too_large: 413,

  csv_invalid: 422,
  assignee_not_eligible: 422,
  document_has_no_text: 422,
  document_too_long: 422,
  document_type_not_found: 422,
  forward_stage_invalid: 422,
  metadata_invalid: 422,
  file_empty: 422,
  page_unreadable: 422,
  participant_cannot_read: 422,
  reference_not_found: 422,
  preview_unavailable: 422,
  search_timeout: 422,
  sign_in_code_invalid: 422,
  sso_failed: 422,
  supplement_empty: 422,
  too_many_filters: 422,
  too_many_pages: 422,
  validation_failed: 422,
  workflow_invalid: 422,

  too_many_code_attempts: 429,
  too_many_sign_in_codes: 429,

  internal_error: 500,
  sso_provider_unavailable: 502,
  environment_inactive: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** An expected failure. `message` is for developers; clients translate `code` and fill in `details`. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: Record<string, string | number>,
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}
