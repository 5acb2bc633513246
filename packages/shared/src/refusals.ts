/** Each refusal's HTTP status. Its message is the key of the same name in `locales/<language>/refusals.json`. */
export const REFUSAL_STATUS = {
  bad_input: 400,
  text_too_long: 400,
  out_of_range: 400,
  bad_phone: 400,
  wrong_code: 400,
  code_expired: 400,
  field_needed: 400,
  pickup_and_drop_needed: 400,
  pin_and_hours_needed: 400,
  too_few_corners: 400,
  too_many_corners: 400,
  field_crosses_itself: 400,
  field_too_small: 400,
  field_too_large: 400,
  trip_too_short: 400,
  trip_too_long: 400,
  hours_out_of_range: 400,
  slot_unavailable: 400,
  no_service: 400,
  wrong_region: 400,
  unknown_region: 400,
  reason_needed: 400,
  licence_needed: 400,
  licence_file_type: 400,
  bad_sheet: 400,
  signed_out: 401,
  not_allowed: 403,
  verification_pending: 403,
  verification_rejected: 403,
  deletion_requested: 403,
  not_found: 404,
  already_taken: 409,
  price_changed: 409,
  no_rate: 409,
  rate_edited: 409,
  schedule_conflict: 409,
  key_reused: 409,
  too_many_searching: 409,
  booking_cancelled: 409,
  booking_expired: 409,
  too_late_to_cancel: 409,
  wrong_status: 409,
  progress_cannot_decrease: 409,
  no_problem_reported: 409,
  already_rated: 409,
  role_in_use: 409,
  application_changed: 409,
  too_large: 413,
  too_many_codes: 429,
  too_many_tries: 429,
  too_many_requests: 429,
  server_error: 500,
  sms_failed: 503,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** A refusal before it is put into words. */
export interface Problem {
  code: RefusalCode;
  params: Record<string, unknown>;
}

export function problem(code: RefusalCode, params: Problem['params'] = {}): Problem {
  return { code, params };
}
