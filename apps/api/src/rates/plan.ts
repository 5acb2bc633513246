import { createHash } from 'node:crypto';
import { sameTariff, type MachineType, type Tariff } from '@farm/shared';
import type { BulkOutcome, RateDifference } from '@farm/shared/contracts';

/** What a rate is for. */
export interface Subject {
  region: string;
  machineType: MachineType;
}

export type Proposal = Subject & Tariff;

/** A subject's newest entry. */
export interface Standing extends Subject {
  id: string;
  /** Null when the rate was withdrawn. */
  tariff: Tariff | null;
  isSample: boolean;
}

export type Plan = Omit<BulkOutcome, 'applied'>;

export function keyOf({ region, machineType }: Subject): string {
  return `${region} ${machineType}`;
}

/** Compares proposed rates with the standing ones. `replaceable` says which of those may change. */
export function plan(
  proposals: readonly Proposal[],
  standings: readonly Standing[],
  replaceable: (standing: Standing) => boolean,
): Plan {
  const byKey = new Map(standings.map((standing) => [keyOf(standing), standing]));
  const differences: RateDifference[] = [];
  const compared: string[] = [];

  for (const proposal of proposals) {
    const { region, machineType, pricePerUnit, minCharge } = proposal;
    const standing = byKey.get(keyOf(proposal));
    const before = standing?.tariff ?? null;
    compared.push(`${keyOf(proposal)} ${standing?.id} ${pricePerUnit} ${minCharge}`);
    if (standing && !replaceable(standing)) continue;
    if (before && sameTariff(before, proposal)) continue;
    differences.push({ region, machineType, before, after: { pricePerUnit, minCharge } });
  }

  const added = differences.filter(({ before }) => before === null).length;
  return {
    added,
    changed: differences.length - added,
    unchanged: proposals.length - differences.length,
    differences,
    fingerprint: createHash('sha256').update(compared.sort().join('\n')).digest('base64url'),
  };
}
