import { driverApplication, type DriverApplication } from '@farm/shared/contracts';
import type { ApiBodyOptions } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { parseInput } from '../http/input';
import { readForm } from '../http/read-form';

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
  const parts = await readForm(request);
  const licence = parts.get('licence');
  return {
    application: parseInput(driverApplication, Object.fromEntries(parts)),
    licence: Buffer.isBuffer(licence) ? licence : null,
  };
}
