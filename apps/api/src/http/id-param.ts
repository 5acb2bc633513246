import { id } from '@farm/shared/contracts';
import { Param } from '@nestjs/common';

/** A UUID in the path. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: id });
}
