import { bookingReference } from '@farm/shared';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { BookingSummary } from '@/features/booking/booking-summary';
import { WithBooking, type StageProps } from '@/features/booking/with-booking';
import { useRebooking } from '@/features/draft/use-rebooking';
import { useTranslation } from '@/i18n';
import { priceWords } from '@/i18n/price-words';
import { shareText } from '@/platform/share-text';
import { Button, Column, Note, Screen, Text, toast } from '@/ui';
import { FixedPrice } from '@/ui/fixed-price';
import { slipFacts, slipText } from './slip-text';

function Slip({ booking, isFarmer }: StageProps): ReactNode {
  const { t } = useTranslation();
  const { moreWork } = useRebooking();
  const share = (): void =>
    void shareText(slipText(booking)).then(
      (outcome) => outcome === 'copied' && toast.success(t('price.slip.copied')),
      () => toast.error(t('price.slip.shareFailed')),
    );
  return (
    <Screen
      back
      title={t('price.slip.title')}
      subtitle={t('price.slip.reference', { reference: bookingReference(booking.id) })}
      footer={<Button icon={Share2} label={t('price.slip.share')} onPress={share} />}
    >
      <BookingSummary booking={booking} outlined />
      <FixedPrice price={booking} variant="slip" />
      <Column>
        {slipFacts(booking).map((fact) => (
          <Text key={fact} variant="label" centred>
            {fact}
          </Text>
        ))}
      </Column>
      <Note>{priceWords(booking).terms}</Note>
      {isFarmer && (
        <Button
          kind="outlined"
          icon={Plus}
          label={t('price.slip.moreWork')}
          onPress={() => moreWork(booking)}
        />
      )}
    </Screen>
  );
}

/** The same slip for both sides, from the phone's own copy, so it opens with no signal. */
export function SlipScreen(): ReactNode {
  return <WithBooking Show={Slip} />;
}
