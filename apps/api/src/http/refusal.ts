import { REFUSAL_STATUS, type Language, type Problem, type RefusalCode } from '@farm/shared';
import type { RefusalBody } from '@farm/shared/contracts';
import { translate } from './translate';

/** Thrown to say no. The caller gets `{code, message, params}`, in their language. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly params: Problem['params'] = {},
  ) {
    super(code);
  }

  static of({ code, params }: Problem): Refusal {
    return new Refusal(code, params);
  }

  get status(): number {
    return REFUSAL_STATUS[this.code];
  }

  bodyIn(language: Language): RefusalBody {
    const { code, params } = this;
    return { code, message: translate(language, `refusals.${code}`, params), params };
  }
}

export function tooLarge(limitBytes: number): Refusal {
  const kilobytes = limitBytes / 1024;
  return new Refusal('too_large', {
    limit: kilobytes < 1024 ? `${kilobytes} KB` : `${kilobytes / 1024} MB`,
  });
}
