import { SECOND } from '@farm/shared';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation, useWords } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store';
import { Note } from '@/ui';
import { refusalRead, selectQueue, type JobStep } from './queue-slice';

const STATUS_AFTER = { arrive: 'arrived', start: 'in_progress', complete: 'completed' } as const;

/** On a good signal a step is gone sooner than this, and a note would only flicker. */
const SLOW = SECOND;

function useHasLasted(isTrue: boolean): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!isTrue) return undefined;
    const timer = setTimeout(() => setHasLasted(true), SLOW);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [isTrue]);
  return hasLasted;
}

/** Names the steps that the server does not have yet, and says why it refused one. */
export function QueueNotes(): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const dispatch = useAppDispatch();
  const { steps, refusal } = useAppSelector(selectQueue);
  const isHeldUp = useHasLasted(steps.length > 0);

  const nameOf = (step: JobStep): string[] => {
    if (step.action === 'set-off') return [];
    if (step.action === 'progress') return [t('driver.job.percent', { percent: step.progressPct })];
    return [words.status(STATUS_AFTER[step.action])];
  };
  const unsent = steps.flatMap(({ step }) => nameOf(step));

  return (
    <>
      {refusal !== null && (
        <Note
          tone="danger"
          title={t('driver.queue.refused')}
          action={{ label: t('common.close'), onPress: () => dispatch(refusalRead()) }}
        >
          {refusal}
        </Note>
      )}
      {isHeldUp && unsent.length > 0 && (
        <Note
          tone="plain"
          icon={CloudUpload}
          title={t('driver.queue.unsent', { steps: unsent.join(', ') })}
        >
          {t('driver.queue.willSend')}
        </Note>
      )}
    </>
  );
}
