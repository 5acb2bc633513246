export type Migration = (state: unknown) => unknown;

/**
 * By slice name, oldest first. When a saved slice changes shape, add a step here: that raises the
 * slice's version, and phones that hold the older shape run the step at their next launch.
 */
export const MIGRATIONS: Record<string, readonly Migration[]> = {};
