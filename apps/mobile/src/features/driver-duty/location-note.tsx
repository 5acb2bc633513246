import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useOnResume } from '@/api';
import { useTranslation } from '@/i18n';
import { getLocationPermission, openLocationSettings } from '@/platform/location';
import { useAppDispatch, useAppSelector } from '@/store';
import { Note } from '@/ui';
import { locationTroubleChanged, selectLocationTrouble } from './duty-slice';

/** Says why the driver's position cannot be sent, and leads to the cure. */
export function LocationNote(): ReactNode {
  const { t } = useTranslation();
  const trouble = useAppSelector(selectLocationTrouble);
  const dispatch = useAppDispatch();
  const lookAgain = async (): Promise<void> => {
    if ((await getLocationPermission()) === 'granted') dispatch(locationTroubleChanged(null));
  };
  useOnResume(() => void (trouble === 'denied' && lookAgain()));
  if (!trouble) return null;
  const action =
    trouble === 'denied' && openLocationSettings
      ? { label: t('driver.location.openSettings'), onPress: openLocationSettings }
      : undefined;
  return (
    <Note
      tone="danger"
      icon={MapPinOff}
      title={t(`driver.location.${trouble}.title`)}
      action={action}
    >
      {t(`driver.location.${trouble}.message`)}
    </Note>
  );
}
