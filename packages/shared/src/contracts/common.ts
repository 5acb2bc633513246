import { z } from 'zod';
import { LIMITS } from '../limits';
import { MACHINE_TYPES } from '../machines';
import { problem, type Problem } from '../refusals';
import { countCharacters } from '../typed-text';

/** Gives a failed check its own refusal, where `bad_input` would say too little. */
export function refusedAs(refusal: Problem): { params: { refusal: Problem } } {
  return { params: { refusal } };
}

/** The refusal for input that broke its contract. `name` stands for the whole value. */
export function problemIn({ issues: [issue] }: z.ZodError, name = 'body'): Problem {
  const own: Problem | undefined = issue?.code === 'custom' ? issue.params?.refusal : undefined;
  const field = issue?.path.join('.').slice(0, 60) || name;
  return problem(own?.code ?? 'bad_input', { field, ...own?.params });
}

/** Its refusal names both limits. */
export function wholeNumber(min: number, max: number): z.ZodNumber {
  return z
    .number()
    .refine(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      refusedAs(problem('out_of_range', { min, max })),
    )
    .meta({ type: 'integer', minimum: min, maximum: max });
}

/** NUL and half a surrogate pair, which PostgreSQL cannot store. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** What a person typed: trimmed, and counted as the app counts it. */
export function typedText(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => !UNSTORABLE.test(text))
    .refine((text) => countCharacters(text) <= max, refusedAs(problem('text_too_long', { max })))
    .meta({ maxLength: max });
}

export const freeText = typedText(LIMITS.textCharacters);
export const nameText = typedText(LIMITS.nameCharacters).min(1);

export const id = z.uuid().toLowerCase();
/** PostgreSQL has no year 0, and JavaScript writes years past 9999 in a form that it cannot read. */
export const instant = z.iso.datetime({ offset: true }).refine((text) => /^(19|2)/.test(text));
export const machineType = z.enum(MACHINE_TYPES);
export const rupees = z.int().min(0);
export const region = z
  .string()
  .max(100)
  .regex(/^[a-z0-9-]+\/[a-z0-9-]+$/)
  .meta({ example: 'maharashtra/pune' });

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** GeoJSON lets a position carry its height third, as GPS tools write it. Nothing here needs that. */
const lngLat = z.preprocess(
  (position) =>
    Array.isArray(position) && position.length === 3 ? position.slice(0, 2) : position,
  z.tuple([longitude, latitude]),
);

export const point = z.object({ type: z.literal('Point'), coordinates: lngLat });
export const polygon = z.object({
  type: z.literal('Polygon'),
  coordinates: z.tuple([z.array(lngLat)]),
});
export const lineString = z.object({ type: z.literal('LineString'), coordinates: z.array(lngLat) });

export const pageQuery = z.object({
  limit: z.preprocess(Number, wholeNumber(1, LIMITS.maxPageSize)).prefault(LIMITS.pageSize),
  before: z
    .union([id, instant])
    .optional()
    .describe("The previous page's last id, or a time. Only older items are listed."),
});
export type PageQuery = z.infer<typeof pageQuery>;

export const refusalBody = z.object({
  code: z.string(),
  message: z.string(),
  params: z.record(z.string(), z.unknown()),
});
export type RefusalBody = z.infer<typeof refusalBody>;
