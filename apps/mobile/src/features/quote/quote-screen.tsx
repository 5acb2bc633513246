import { estimateMinutes } from '@farm/shared';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useServerNow } from '@/api';
import { draftEdited, useBook, useDraft, useQuoteOf } from '@/features/draft';
import { SaveFieldRow } from '@/features/saved-fields';
import { useTranslation, useWords } from '@/i18n';
import { useAppDispatch } from '@/store';
import { BelowTheFold, EmptyState, Screen } from '@/ui';
import { BookFooter } from './book-footer';
import { CompareMachines } from './compare-machines';
import { RentSection } from './rent-section';
import { SameWorkNote } from './same-work-note';
import { SpeakerButton } from './speaker-button';
import { WhenPicker } from './when-picker';
import { WorkCard } from './work-card';

export function QuoteScreen(): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const dispatch = useAppDispatch();
  const now = useServerNow();
  const draft = useDraft();
  const quote = useQuoteOf(draft, { fresh: true });
  const { unanswered, isSending } = useBook();
  const { machineType, scheduledFor } = draft;
  const { measure, place, pricing } = quote;

  if (!measure) {
    const action = { label: t('home.markPlace'), onPress: () => router.dismissTo('/mark') };
    return (
      <Screen back title={t('quote.title')}>
        <EmptyState icon={MapPin} title={t('quote.unmarked')} action={action} />
      </Screen>
    );
  }

  const total = place?.mustAskRegion ? undefined : pricing.price?.total;
  const when =
    scheduledFor === null
      ? t('common.now')
      : t('common.dayAndTime', {
          day: words.day(scheduledFor, now),
          time: words.slot(scheduledFor),
        });
  const spoken = t('quote.spoken', {
    machine: words.machine(machineType),
    quantity: words.quantity(measure.quantity, measure.unit),
    village: place?.village,
    when,
    total,
  });
  const isHeld = unanswered !== null;
  // A rate that changed after an unanswered Book is not the one that Book would be made at.
  const isOutdated = isHeld && total !== unanswered.expectedTotal;
  const isField = measure.unit === 'acre';

  return (
    <Screen
      back={isHeld ? () => router.dismissTo('/farmer') : true}
      title={t('quote.title')}
      action={total !== undefined && !isOutdated && <SpeakerButton text={spoken} />}
      footer={<BookFooter quantity={measure.quantity} {...{ draft, place, total, when, now }} />}
    >
      {(!isHeld || isSending) && <SameWorkNote draft={draft} now={now} />}
      <WorkCard draft={draft} measure={measure} place={place} isHeld={isHeld} />
      {!isOutdated && <RentSection quote={quote} />}
      <BelowTheFold>
        <WhenPicker
          value={scheduledFor}
          now={now}
          minutes={estimateMinutes(machineType, measure.quantity)}
          onChange={(slot) => dispatch(draftEdited({ scheduledFor: slot }))}
        />
        {isField && (
          <CompareMachines
            current={machineType}
            quote={quote}
            onSwitch={(other) => dispatch(draftEdited({ machineType: other }))}
          />
        )}
        {isField && <SaveFieldRow draft={draft} suggestion={place?.village ?? ''} />}
      </BelowTheFold>
    </Screen>
  );
}
