// The rules. Schemas (which load zod), tokens and translations have their own entry points.
export type * from './events';
export * from './format';
export * from './geometry';
export * from './land-units';
export * from './languages';
export * from './limits';
export * from './machines';
export * from './measure';
export * from './people';
export * from './rate-edits';
export * from './refusals';
export * from './rent';
export * from './reports';
export * from './ring';
export * from './slots';
export * from './status';
export * from './time';
export * from './typed-text';
