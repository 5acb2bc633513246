import { formatPhone } from '@farm/shared';

/** A farmer or verifier need not give a name. */
export function nameOf({ name, phone }: { name: string | null; phone: string }): string {
  return name ?? formatPhone(phone);
}
