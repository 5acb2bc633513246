const columns = (erased: string, kept = '') => ({
  erased: erased.split(/\s+/).filter(Boolean),
  kept: kept.split(/\s+/).filter(Boolean),
});

/**
 * Every column of every table: first those that erasure must empty, then those that say nothing about
 * a person once the others are gone. A new personal column needs a rule in `privacy/erase.ts`.
 */
export const COLUMNS = {
  users: columns('id phone name role language created_at deletion_requested_at'),
  sessions: columns('id user_id expires_at'),
  sign_in_codes: columns('id phone_hash address_hash code_hash tries sent_at'),
  drivers: columns(`
    user_id village machine_types vehicle_reg licence_no vehicle_key licence_key licence_type
    licence_digest verify_status reject_reason submitted_at stars_total rating_count`),
  licence_files: columns('user_id content'),
  presence: columns('user_id online lat lng position seen_at'),
  offers: columns('booking_id driver_id distance_km ends_at is_declined'),
  pings: columns('booking_id driver_id lat lng at'),
  bookings: columns(
    `farmer_id driver_id idempotency_key request_digest replaces_id field_polygon pickup drop lat lng
    position village region note rough_marker route_line route_kind cancel_reason`,
    `id serial version machine_type measured quantity unit rate_snapshot min_charge total scheduled_for
    estimated_minutes search_ends_at was_declined work_starts_at work_ends_at status progress_pct
    payment_method farmer_confirmed_paid has_set_off has_problem cancelled_by created_at accepted_at
    arrived_at started_at ended_at updated_at`,
  ),
  ratings: columns('comment', 'booking_id stars at'),
  reports: columns('note', 'id booking_id side kind created_at'),
  rates: columns(
    'author_id',
    'id revision region machine_type price_per_unit min_charge is_sample created_at',
  ),
  secrets: columns('', 'name value'),
};
