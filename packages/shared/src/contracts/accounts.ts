import { z } from 'zod';
import { LANGUAGES } from '../languages';
import { LIMITS } from '../limits';
import { ROLES } from '../people';
import { problem } from '../refusals';
import { parsePhone, toLatinDigits } from '../typed-text';
import { id, instant, nameText, refusedAs } from './common';
import { driverProfile } from './drivers';

const typedPhone = z
  .string()
  .overwrite((text) => parsePhone(text) ?? text)
  .refine((text) => parsePhone(text) !== null, refusedAs(problem('bad_phone')));

const typedCode = z
  .string()
  .overwrite((text) => toLatinDigits(text).replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`));

export const user = z.object({
  id,
  phone: z.string(),
  name: z.string().nullable(),
  role: z.enum(ROLES).nullable(),
  language: z.enum(LANGUAGES),
  createdAt: instant,
  deletionRequestedAt: instant.nullable(),
  driver: driverProfile.nullable(),
});
export type User = z.infer<typeof user>;

export const codeRequest = z.object({ phone: typedPhone });
export type CodeRequest = z.infer<typeof codeRequest>;

export const codeAnswer = z.object({ phone: typedPhone, code: typedCode });
export type CodeAnswer = z.infer<typeof codeAnswer>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;

export const userChanges = z.object({
  role: z.enum(['farmer', 'driver']).optional(),
  name: nameText.optional(),
  language: z.enum(LANGUAGES).optional(),
});
export type UserChanges = z.infer<typeof userChanges>;

/** `GET /config`: what the web app cannot know when it is built. */
export const appConfig = z.object({ mapboxToken: z.string().nullable() });
export type AppConfig = z.infer<typeof appConfig>;

export const health = z.object({ status: z.literal('ok') });
export type Health = z.infer<typeof health>;
