import { problemIn } from '@farm/shared/contracts';
import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { z } from 'zod';
import { Refusal } from './refusal';

/** Checks input against its contract. `name` stands for the whole value in a refusal. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  name?: string,
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw Refusal.of(problemIn(result.error, name));
}

/** Applies the `schema` given to `@Body`, `@Query` or `@Param`. */
export class InputPipe implements PipeTransform {
  transform(value: unknown, { schema, data, type }: ArgumentMetadata): unknown {
    return schema instanceof z.ZodType ? parseInput(schema, value, data ?? type) : value;
  }
}
