import { applyDecorators, HttpCode } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { z } from 'zod';

/** Sets a route's status, and describes its reply in OpenAPI. No schema means an empty 204. */
export function Replies(schema: z.ZodType | null, status = schema ? 200 : 204): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    ApiResponse({ status, description: 'Done.', ...(schema && { standardSchema: schema }) }),
  );
}
