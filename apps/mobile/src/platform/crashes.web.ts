// Crashlytics has no web library, and a browser already shows errors in its console.
export function watchCrashes(): void {}

export function reportCrash(_error: Error): void {}
