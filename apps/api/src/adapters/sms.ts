import type { Language } from '@farm/shared';

/** Carries a sign-in code to a phone. `sendCode` rejects when the code did not leave. */
export abstract class Sms {
  abstract sendCode(phone: string, code: string, language: Language): Promise<void>;

  async close(): Promise<void> {}
}

export class PrintedSms extends Sms {
  async sendCode(phone: string, code: string): Promise<void> {
    console.log(`sign-in code for ${phone}: ${code}`);
  }
}
