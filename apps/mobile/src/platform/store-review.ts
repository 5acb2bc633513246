import { isAvailableAsync, requestReview } from 'expo-store-review';

/** The store decides whether its prompt appears. A browser has none. It never fails. */
export async function askForStoreReview(): Promise<void> {
  try {
    if (await isAvailableAsync()) await requestReview();
  } catch {
    // A build that did not come from a store cannot be reviewed.
  }
}
