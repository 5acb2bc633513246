import { driverApplication, type DriverApplication } from '@farm/shared/contracts';
import type { ApiBodyOptions } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { parseInput } from '../http/input';
import { Refusal } from '../http/refusal';

const TEXT_PARTS = Object.keys(driverApplication.shape);

export const APPLICATION_FORM: ApiBodyOptions = {
  schema: {
    type: 'object',
    required: TEXT_PARTS,
    properties: {
      ...Object.fromEntries(TEXT_PARTS.map((name) => [name, { type: 'string' }])),
      licence: {
        type: 'string',
        format: 'binary',
        description: 'JPEG, PNG or PDF. It may be left out when resending.',
      },
    },
  },
};

async function readParts(request: FastifyRequest): Promise<Map<string, unknown>> {
  const parts = new Map<string, unknown>();
  for await (const part of request.parts()) {
    parts.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
  }
  return parts;
}

export async function readApplicationForm(
  request: FastifyRequest,
): Promise<{ application: DriverApplication; licence: Buffer | null }> {
  const parts = await readParts(request).catch((error: Error) => {
    // The plugin gives its own errors a status. The parser's, for a broken or cut-off form, have none.
    throw 'statusCode' in error ? error : new Refusal('bad_input', { field: 'body' });
  });
  const licence = parts.get('licence');
  return {
    application: parseInput(driverApplication, Object.fromEntries(parts)),
    licence: Buffer.isBuffer(licence) ? licence : null,
  };
}
