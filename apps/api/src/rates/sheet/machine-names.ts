import { LANGUAGES, MACHINE_TYPES, type MachineType } from '@farm/shared';
import { translate } from '../../http/translate';
import { fold } from './columns';

const OTHER_SPELLINGS: [string, MachineType][] = [
  ['plow', 'plough'],
  ['rotovator', 'rotavator'],
  ['trolly', 'trolley'],
];

const MACHINES_BY_NAME = new Map<string, MachineType>(OTHER_SPELLINGS);
for (const language of LANGUAGES) {
  for (const type of MACHINE_TYPES) {
    MACHINES_BY_NAME.set(fold(translate(language, `machines.${type}`)), type).set(type, type);
  }
}

/** A machine by its key, or by the name that the app shows in any language. */
export function machineNamed(text: string): MachineType | undefined {
  return MACHINES_BY_NAME.get(fold(text));
}
