export * from './accounts';
export * from './bookings';
export * from './common';
export * from './drivers';
export * from './rates';
export * from './verifier';
