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

export async function readApplicationForm(
  request: FastifyRequest,
): Promise<{ application: DriverApplication; licence: Buffer | null }> {
  if (!request.isMultipart()) throw new Refusal('bad_input', { field: 'Content-Type' });
  const fields = new Map<string, unknown>();
  let licence: Buffer | null = null;
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      fields.set(part.fieldname, part.value);
    } else {
      const content = await part.toBuffer();
      if (part.fieldname === 'licence') licence = content;
    }
  }
  return { application: parseInput(driverApplication, Object.fromEntries(fields)), licence };
}
