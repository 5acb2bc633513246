import { unitOf } from '@farm/shared';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { resumed } from '@/api';
import { BookingStrip } from '@/features/booking/booking-strip';
import { useLiveBookings, useUnsettledBooking } from '@/features/booking/use-bookings';
import { edited, EMPTY_DRAFT, openCopy } from '@/features/draft';
import { onField, SavedFields } from '@/features/saved-fields';
import { useTranslation } from '@/i18n';
import { useAppDispatch } from '@/store';
import { BelowTheFold, Column, Screen, Text } from '@/ui';
import { DraftCard } from './draft-card';
import { HomeHeader } from './home-header';
import { MachineGrid } from './machine-grid';
import { RatesFailure, RatesNote } from './rates-note';
import { WorkChooser } from './work-chooser';

function OpenBookings(): ReactNode {
  const live = useLiveBookings();
  const unsettled = useUnsettledBooking();
  const bookings = unsettled ? [unsettled, ...live] : live;
  return bookings.map((booking) => <BookingStrip key={booking.id} booking={booking} />);
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isInFront = useIsFocused();
  return (
    <Screen header={<HomeHeader />} onRefresh={() => dispatch(resumed())}>
      <OpenBookings />
      {/* Behind the map, it would price the draft again at every corner. */}
      {isInFront && <DraftCard />}
      <SavedFields
        onBook={(field, machineType) =>
          dispatch(
            openCopy(
              edited(EMPTY_DRAFT, onField(field, machineType)),
              unitOf(machineType) === 'acre' ? '/quote' : '/mark',
            ),
          )
        }
      />
      <Column gap="sm">
        <Text variant="cardTitle" heading>
          {t('home.machines')}
        </Text>
        <RatesFailure />
        <MachineGrid />
        <RatesNote />
      </Column>
      <BelowTheFold>
        <WorkChooser />
      </BelowTheFold>
    </Screen>
  );
}
