import type { RootState } from '@/store';

let countUnsent: (state: RootState) => number = () => 0;

/** The job queue says here how to count its unsent steps, so that sign-out can warn of them. */
export function holdSignOut(selector: (state: RootState) => number): void {
  countUnsent = selector;
}

export function selectUnsentSteps(state: RootState): number {
  return countUnsent(state);
}
