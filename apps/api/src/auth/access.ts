import type { Language, Role } from '@farm/shared';
import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiSecurity } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';

/** Who is calling. Read anything else about them from the database. */
export interface Account {
  id: string;
  role: Role | null;
  language: Language;
  sessionId: string;
}

/** A route that names none is open to everyone who is signed in. */
type Access = 'public' | readonly Role[];

declare module 'fastify' {
  interface FastifyRequest {
    caller: Account | null;
  }
  interface FastifyContextConfig {
    access?: Access;
  }
}

export const PUBLIC_ROUTE = { config: { access: 'public' } } as const;

const DECIDED = new WeakSet<object>();

/** On a class, it applies to each method that has no rule of its own. */
function allow(access: Access): ClassDecorator & MethodDecorator {
  return (target: object, key?: string | symbol) => {
    const owner: object = key ? target : Reflect.get(target, 'prototype');
    for (const name of key ? [key] : Object.getOwnPropertyNames(owner)) {
      const method = Object.getOwnPropertyDescriptor(owner, name);
      if (typeof method?.value !== 'function' || DECIDED.has(method.value)) continue;
      DECIDED.add(method.value);
      RouteConfig({ access })(owner, name, method);
    }
  };
}

export function Public(): ClassDecorator & MethodDecorator {
  return applyDecorators(allow('public'), ApiSecurity({}));
}

export function Roles(...roles: Role[]): ClassDecorator & MethodDecorator {
  return allow(roles);
}

export const Caller = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<FastifyRequest>().caller,
);
