export type LandUnit = 'guntha' | 'cent' | 'decimal' | 'kanal';

const PER_ACRE: Record<LandUnit, number> = { guntha: 40, cent: 100, decimal: 100, kanal: 8 };

/** The bigha is left out: its size varies within one state. */
const BY_STATE = new Map<string, LandUnit>([
  ['maharashtra', 'guntha'],
  ['karnataka', 'guntha'],
  ['telangana', 'guntha'],
  ['kerala', 'cent'],
  ['tamil-nadu', 'cent'],
  ['andhra-pradesh', 'cent'],
  ['west-bengal', 'decimal'],
  ['jharkhand', 'decimal'],
  ['odisha', 'decimal'],
  ['punjab', 'kanal'],
  ['haryana', 'kanal'],
]);

/** The area in the state's own unit, to one decimal, as a second line. Prices are in acres only. */
export function inLocalUnit(
  acres: number,
  region: string,
): { unit: LandUnit; amount: number } | null {
  const unit = BY_STATE.get(region.slice(0, region.indexOf('/')));
  return unit ? { unit, amount: Math.round(acres * PER_ACRE[unit] * 10) / 10 } : null;
}
