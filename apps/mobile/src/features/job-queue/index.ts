export { selectOpenJobs, selectQueuedSteps, takeStep, withQueuedSteps } from './jobs';
export { QueueNotes } from './queue-notes';
export { keepReplaying, replayQueue } from './replay';
