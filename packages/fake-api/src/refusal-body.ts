import { formatRupees } from '@farm/shared';
import type { RefusalBody } from '@farm/shared/contracts';
import refusals from '@farm/shared/locales/en/refusals.json' with { type: 'json' };
import { createInstance } from 'i18next';
import { Refused } from './world';

const english = createInstance();
void english.init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: refusals } },
  interpolation: { escapeValue: false },
});
english.services.formatter?.add('rupees', formatRupees);

/** The fake refuses in English only. Any other error is a fault in a test, so it is thrown on. */
export function asRefusal(error: unknown): RefusalBody & Pick<Refused, 'code'> {
  if (!(error instanceof Refused)) throw error;
  const params = { ...error.params };
  return { code: error.code, message: english.t(error.code, { replace: params }), params };
}
