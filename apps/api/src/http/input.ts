import type { Problem } from '@farm/shared';
import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { z } from 'zod';
import { Refusal } from './refusal';

/** Checks input against its contract. `name` stands for the whole value in a refusal. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  name = 'body',
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const own: Problem | undefined = issue?.code === 'custom' ? issue.params?.refusal : undefined;
  const field = issue?.path.join('.').slice(0, 60) || name;
  throw new Refusal(own?.code ?? 'bad_input', { field, ...own?.params });
}

/** Applies the `schema` given to `@Body`, `@Query` or `@Param`. */
export class InputPipe implements PipeTransform {
  transform(value: unknown, { schema, data, type }: ArgumentMetadata): unknown {
    return schema instanceof z.ZodType ? parseInput(schema, value, data ?? type) : value;
  }
}
