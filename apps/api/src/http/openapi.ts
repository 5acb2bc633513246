import * as contracts from '@farm/shared/contracts';
import type { INestApplication } from '@nestjs/common';
import {
  DocumentBuilder,
  SwaggerModule,
  type OpenAPIObject,
  type StandardSchemaConversionResult,
} from '@nestjs/swagger';
import { z } from 'zod';
import { VERSION } from '../version';

/** A contract is named in the document as its type is in the code. */
const NAMES = new Map<unknown, string>(
  Object.entries(contracts)
    .filter(([name, schema]) => schema instanceof z.ZodObject && !name.endsWith('Query'))
    .map(([name, schema]) => [schema, name.charAt(0).toUpperCase() + name.slice(1)]),
);

function convert(schema: z.core.$ZodType, io: 'input' | 'output'): StandardSchemaConversionResult {
  if (schema instanceof z.ZodArray) {
    const item = convert(schema.element, io);
    return { ...item, schema: { type: 'array', items: item.schema } };
  }
  const described = z.toJSONSchema(schema, {
    target: 'openapi-3.0',
    io,
    override: ({ jsonSchema }) => {
      if (jsonSchema.format) delete jsonSchema.pattern;
      // A reply may gain fields.
      if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
    },
  });
  const name = NAMES.get(schema);
  return name
    ? { schema: { $ref: `#/components/schemas/${name}` }, components: { [name]: described } }
    : { schema: described };
}

export function describeApi(app: INestApplication): OpenAPIObject {
  const base = new DocumentBuilder()
    .setTitle('Farm Machine Rental')
    .setVersion(VERSION)
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .addGlobalResponse({
      status: 'default',
      description: 'A refusal. Its message is in the language of Accept-Language.',
      standardSchema: contracts.refusalBody,
    })
    .build();
  return SwaggerModule.createDocument(app, base, {
    standardSchemaConverter: (schema, { schemaType }) =>
      schema instanceof z.ZodType ? convert(schema, schemaType) : undefined,
  });
}
