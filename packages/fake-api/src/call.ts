import { problemIn, type User } from '@farm/shared/contracts';
import type { z } from 'zod';
import { Refused, type World } from './world';

/** One HTTP request, as a route sees it. */
export class Call {
  constructor(
    readonly world: World,
    readonly headers: Headers,
    /** The `:id` in the route's path. */
    readonly id: string,
    readonly query: Record<string, string>,
    readonly body: unknown,
  ) {}

  get token(): string {
    return this.headers.get('authorization')?.replace('Bearer ', '') ?? '';
  }

  get user(): User {
    const user = this.world.sessions.get(this.token);
    if (!user) throw new Refused('signed_out');
    return user;
  }
}

/** Keyed by method and path. Returning nothing answers 204. */
export type Routes = Record<string, (call: Call) => unknown>;

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const { code, params } = problemIn(error);
  throw new Refused(code, params);
}
