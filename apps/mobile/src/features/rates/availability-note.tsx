import type { LngLat, MachineType } from '@farm/shared';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { useLocated } from '@/places';
import { Note } from '@/ui';
import { useNearbyCounts } from './use-nearby-counts';
import { useRates } from './use-rates';

interface AvailabilityNoteProps {
  machineType: MachineType;
  at: LngLat | null;
}

/** Says, before anything is drawn, that this place has no service, no rate or no driver online. */
export function AvailabilityNote({ machineType, at }: AvailabilityNoteProps): ReactNode {
  const { t } = useTranslation();
  const { located } = useLocated(at);
  const { known } = useRates(located?.regions ?? []);
  const drivers = useNearbyCounts(at)?.[machineType];

  if (!at || located === undefined) return null;
  if (!located) return <Note tone="danger">{t('refusals.no_service')}</Note>;
  if (located.regions.every((region) => known[region] && !known[region].byMachine[machineType])) {
    return <Note tone="danger">{t('refusals.no_rate')}</Note>;
  }
  if (drivers !== 0) return null;
  return (
    <Note tone="plain" icon={UserX}>
      {t('home.noDrivers')}
    </Note>
  );
}
