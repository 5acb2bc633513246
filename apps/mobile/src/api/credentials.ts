import { currentLanguage } from '@/i18n/i18n';

// Kept out of the store, so that it is never saved with it or shown in a log of actions.
let token: string | null = null;

export function currentToken(): string | null {
  return token;
}

export function setToken(next: string | null): void {
  token = next;
}

/** What every call carries. */
export function authHeaders(): Record<string, string> {
  const language = { 'Accept-Language': currentLanguage() };
  return token ? { ...language, Authorization: `Bearer ${token}` } : language;
}
