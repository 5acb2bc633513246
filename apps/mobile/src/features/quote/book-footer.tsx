import { countCharacters, isBookableSlot, LIMITS, problem, type Problem } from '@farm/shared';
import { useState, type ReactNode } from 'react';
import { useConnection } from '@/api';
import { requestFor, useBook, type Draft, type DraftPlace } from '@/features/draft';
import { useTranslation, useWords } from '@/i18n';
import { Button, Note, Text } from '@/ui';
import { PriceChange } from './price-change';

/** What the server would refuse, found before asking it. */
function faultIn({ scheduledFor, note }: Draft, village: string, now: number): Problem | null {
  if (scheduledFor !== null && !isBookableSlot(scheduledFor, now)) {
    return problem('slot_unavailable');
  }
  const texts = [
    { text: village, max: LIMITS.nameCharacters },
    { text: note, max: LIMITS.textCharacters },
  ];
  const tooLong = texts.find(({ text, max }) => countCharacters(text) > max);
  return tooLong ? problem('text_too_long', { max: tooLong.max }) : null;
}

/** The first total that this work showed here, which a refreshed rate may have changed since. */
function useFirstTotal(work: string, total: number | undefined): number | undefined {
  const [first, setFirst] = useState({ work, total });
  const isOutdated = first.work !== work || (first.total === undefined && total !== undefined);
  if (isOutdated) setFirst({ work, total });
  return isOutdated ? total : first.total;
}

interface BookFooterProps {
  draft: Draft;
  place: DraftPlace | null;
  quantity: number;
  /** The total on the screen. Without one there is nothing to book. */
  total: number | undefined;
  when: string;
  now: number;
}

/** Pinned, so that a new total or a reason not to book is seen wherever the page is scrolled. */
export function BookFooter({
  draft,
  place,
  quantity,
  total,
  when,
  now,
}: BookFooterProps): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const connection = useConnection();
  const { unanswered, isSending, fault, book, settle } = useBook();
  const firstTotal = useFirstTotal(`${draft.machineType} ${quantity} ${place?.region}`, total);

  if (unanswered && !isSending) {
    return (
      <>
        <Note tone="danger" title={t('quote.unanswered.title')}>
          {[fault, t('quote.unanswered.message')].filter(Boolean).join(' ')}
        </Note>
        <Button
          label={t('quote.unanswered.retry', { total: unanswered.expectedTotal })}
          disabled={connection === 'offline'}
          onPress={settle}
        />
      </>
    );
  }

  const found = faultIn(draft, place?.village ?? '', now);
  const blocker =
    connection === 'online' ? found && words.problem(found) : t(`quote.blocked.${connection}`);
  const trouble = isSending ? null : (blocker ?? fault);
  const shown = unanswered?.expectedTotal ?? total;
  const before = draft.earlierTotal ?? firstTotal;
  return (
    <>
      {shown !== undefined && before !== undefined && shown !== before && (
        <PriceChange before={before} after={shown} />
      )}
      {trouble ? (
        <Note tone="danger">{trouble}</Note>
      ) : (
        <Text variant="small" tone="muted" centred>
          {`${words.machine(draft.machineType)} · ${when}`}
        </Text>
      )}
      <Button
        testID="book"
        label={shown === undefined ? t('quote.bookPlain') : t('quote.book', { total: shown })}
        busy={isSending}
        disabled={!isSending && (total === undefined || blocker !== null)}
        onPress={() => place && total !== undefined && book(requestFor(draft, place, total))}
      />
    </>
  );
}
