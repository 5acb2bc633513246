import { formatPhone } from '@farm/shared';
import { dial } from '@/platform/links';
import { toast } from '@/ui';

/** Opens the dialler. Where there is none, it shows the number. */
export async function call(phone: string): Promise<void> {
  if (!(await dial(phone))) toast.info(formatPhone(phone));
}
