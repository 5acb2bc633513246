export const MACHINE_TYPES = [
  'tractor',
  'rotavator',
  'cultivator',
  'plough',
  'seeder',
  'sprayer',
  'trolley',
  'jcb',
  'harvester',
] as const;
export type MachineType = (typeof MACHINE_TYPES)[number];

export const UNITS = ['acre', 'km', 'hour'] as const;
export type Unit = (typeof UNITS)[number];

interface Machine {
  unit: Unit;
  /** An estimate, used for the driver's calendar and never for the price. */
  unitsPerHour: number;
  loadingMinutes?: number;
}

const MACHINES: Record<MachineType, Machine> = {
  tractor: { unit: 'acre', unitsPerHour: 1 },
  rotavator: { unit: 'acre', unitsPerHour: 1 },
  cultivator: { unit: 'acre', unitsPerHour: 1.5 },
  plough: { unit: 'acre', unitsPerHour: 0.5 },
  seeder: { unit: 'acre', unitsPerHour: 1.2 },
  sprayer: { unit: 'acre', unitsPerHour: 4 },
  trolley: { unit: 'km', unitsPerHour: 14, loadingMinutes: 60 },
  jcb: { unit: 'hour', unitsPerHour: 1 },
  harvester: { unit: 'acre', unitsPerHour: 1 },
};

export function unitOf(machineType: MachineType): Unit {
  return MACHINES[machineType].unit;
}

/** The machines that are booked by drawing a field. */
export const FIELD_MACHINES: readonly MachineType[] = MACHINE_TYPES.filter(
  (machineType) => unitOf(machineType) === 'acre',
);

const ESTIMATE_STEP_MINUTES = 15;

/** How long a job takes, rounded up to a quarter of an hour. */
export function estimateMinutes(machineType: MachineType, quantity: number): number {
  const { unitsPerHour, loadingMinutes = 0 } = MACHINES[machineType];
  const minutes = Math.round((quantity * 60) / unitsPerHour) + loadingMinutes;
  return Math.max(1, Math.ceil(minutes / ESTIMATE_STEP_MINUTES)) * ESTIMATE_STEP_MINUTES;
}

export const WORKS = [
  'ploughing',
  'rotavating',
  'levelling',
  'sowing',
  'spraying',
  'transport',
  'digging',
  'harvesting',
] as const;
export type Work = (typeof WORKS)[number];

export const MACHINES_FOR_WORK: Record<Work, readonly MachineType[]> = {
  ploughing: ['plough', 'cultivator'],
  rotavating: ['rotavator'],
  levelling: ['tractor'],
  sowing: ['seeder'],
  spraying: ['sprayer'],
  transport: ['trolley'],
  digging: ['jcb'],
  harvesting: ['harvester'],
};
