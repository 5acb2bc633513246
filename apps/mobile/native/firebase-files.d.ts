export function firebaseFiles(appFolder: string): { android?: string; ios?: string } | null;
