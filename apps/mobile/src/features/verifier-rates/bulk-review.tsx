import type { BulkOutcome } from '@farm/shared/contracts';
import { useState, type ReactNode } from 'react';
import { isRefusal } from '@/api';
import { useTranslation, useWords } from '@/i18n';
import { Button, Note, Screen, goBack, toast } from '@/ui';
import { BulkPreview } from './bulk-preview';
import { useSendBulkMutation, type Bulk } from './rate-admin-api';

interface BulkReviewProps {
  subtitle: string;
  bulk: Bulk;
  preview: BulkOutcome;
  onBack: () => void;
}

/** Saves exactly the differences on screen. If they have moved meanwhile, it shows the new ones. */
export function BulkReview({ subtitle, bulk, preview, onBack }: BulkReviewProps): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const [outcome, setOutcome] = useState(preview);
  const [failure, setFailure] = useState<unknown>(null);
  const [send, { isLoading }] = useSendBulkMutation();
  const count = outcome.differences.length;

  const apply = async (): Promise<void> => {
    const { error } = await send({ bulk, basedOn: outcome.fingerprint });
    setFailure(error);
    if (!error) {
      toast.success(t('verifier.applied'));
      goBack();
    } else if (isRefusal(error, 'rate_edited')) {
      setOutcome((await send({ bulk, dryRun: true })).data ?? outcome);
    }
  };

  const footer = (
    <>
      {failure ? <Note tone="danger">{words.failure(failure)}</Note> : null}
      <Button
        label={count > 0 ? t('verifier.apply', { count }) : t('common.done')}
        busy={isLoading}
        onPress={count > 0 ? () => void apply() : goBack}
      />
    </>
  );

  return (
    <Screen
      back={onBack}
      title={t('verifier.preview')}
      subtitle={subtitle}
      scroll={false}
      padded={false}
      footer={footer}
    >
      <BulkPreview outcome={outcome} />
    </Screen>
  );
}
