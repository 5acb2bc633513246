import type { BookingStatus } from './status';

export const REPORT_KINDS = ['asked_more_money', 'field_bigger', 'problem'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export type Side = 'farmer' | 'driver';

const AFTER_ACCEPTANCE: readonly BookingStatus[] = [
  'accepted',
  'arrived',
  'in_progress',
  'completed',
  'cancelled',
];

const REPORTS: Record<ReportKind, { by: readonly Side[]; during: readonly BookingStatus[] }> = {
  asked_more_money: { by: ['farmer'], during: AFTER_ACCEPTANCE },
  field_bigger: { by: ['driver'], during: AFTER_ACCEPTANCE },
  problem: { by: ['farmer', 'driver'], during: ['arrived', 'in_progress'] },
};

/** Whether one side of a booking that has a driver may make this report. */
export function mayReport(status: BookingStatus, side: Side, kind: ReportKind): boolean {
  return REPORTS[kind].by.includes(side) && REPORTS[kind].during.includes(status);
}

/**
 * The reasons that each side picks from; free text is allowed too. A reason that is also a report
 * kind files that report, and is hidden from the person it names.
 */
export const CANCEL_REASONS = {
  farmer: ['asked_more_money', 'driver_late', 'weather', 'not_needed'],
  driver: ['field_bigger', 'breakdown', 'weather', 'cannot_reach'],
  system: ['account_deleted', 'driver_unavailable'],
} as const;
export type CancelReason = (typeof CANCEL_REASONS)[keyof typeof CANCEL_REASONS][number];
