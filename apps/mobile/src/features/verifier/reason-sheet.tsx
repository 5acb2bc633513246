import { LIMITS, countCharacters } from '@farm/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation, useWords } from '@/i18n';
import { ConfirmSheet, TextField, toast } from '@/ui';

interface ReasonSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  doneMessage: string;
  send: (reason: string) => Promise<{ error?: unknown }>;
  onClose: () => void;
}

/** Asks why, and keeps the typed reason when sending fails. */
export function ReasonSheet({ send, doneMessage, ...sheet }: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const [reason, setReason] = useState('');
  const [attempt, setAttempt] = useState<{ busy?: boolean; error?: unknown } | null>(null);
  const length = countCharacters(reason);

  const confirm = async (): Promise<void> => {
    if (length === 0 || length > LIMITS.textCharacters) return setAttempt({});
    setAttempt({ busy: true });
    const { error } = await send(reason);
    if (error) return setAttempt({ error });
    toast.success(doneMessage);
    return sheet.onClose();
  };

  return (
    <ConfirmSheet
      {...sheet}
      visible
      danger
      busy={attempt?.busy}
      error={attempt?.error ? words.failure(attempt.error) : null}
      onConfirm={() => void confirm()}
    >
      <TextField
        multiline
        label={t('verifier.reason')}
        value={reason}
        maxCharacters={LIMITS.textCharacters}
        error={attempt && length === 0 ? t('refusals.reason_needed') : null}
        onChangeText={setReason}
      />
    </ConfirmSheet>
  );
}
