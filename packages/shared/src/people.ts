export const ROLES = ['farmer', 'driver', 'verifier'] as const;
export type Role = (typeof ROLES)[number];

export const VERIFY_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type VerifyStatus = (typeof VERIFY_STATUSES)[number];
