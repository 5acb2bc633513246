import { STATES, districtOf, type District } from '@farm/places/districts';
import { Refusal } from '../http/refusal';

export function requireDistrict(region: string): void {
  if (!districtOf(region)) throw new Refusal('unknown_region', { region });
}

export function districtsIn(stateKey: string): readonly District[] {
  const state = STATES.find(({ key }) => key === stateKey);
  if (!state) throw new Refusal('bad_input', { field: 'state' });
  return state.districts;
}
