import type { Tariff } from '@farm/shared';
import { useEffect } from 'react';
import { isRefusal } from '@/api';
import { useTranslation, useWords } from '@/i18n';
import { goBack, toast } from '@/ui';
import { useSaveRateMutation, useWithdrawRateMutation, type Subject } from './rate-admin-api';
import type { Base, RateForm } from './rate-form';
import { useTariffWords } from './tariff-words';

interface RateSaver {
  /** Null withdraws the rate. */
  save: (tariff: Tariff | null) => Promise<void>;
  isBusy: boolean;
  isDone: boolean;
  failure: string | null;
}

/** Saves over the form's base rate only, and goes back when that worked. */
export function useRateSaver(subject: Subject, form: RateForm): RateSaver {
  const { t } = useTranslation();
  const words = useWords();
  const tariffWords = useTariffWords();
  const [put, saving] = useSaveRateMutation();
  const [withdraw, withdrawing] = useWithdrawRateMutation();
  const isDone = saving.isSuccess || withdrawing.isSuccess;

  // An effect, so that the screen has stopped guarding its typed text by then.
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  const save = async (tariff: Tariff | null): Promise<void> => {
    const target = { ...subject, basedOn: form.base?.id ?? null };
    (tariff ? withdrawing : saving).reset();
    const { error } = await (tariff ? put({ ...target, ...tariff }) : withdraw(target));
    if (!error) toast.success(t(tariff ? 'verifier.saved' : 'verifier.withdrawn'));
    else if (isRefusal(error, 'rate_edited')) form.rebase(error.params.current as Base);
  };

  const describe = (error: unknown): string => {
    if (!isRefusal(error, 'rate_edited')) return words.failure(error);
    const tariff = tariffWords(error.params.current as Base, subject.machineType);
    return `${error.message}\n${t('verifier.theirRate', { tariff })}`;
  };

  const error = saving.error ?? withdrawing.error;
  return {
    save,
    isDone,
    isBusy: saving.isLoading || withdrawing.isLoading,
    failure: error ? describe(error) : null,
  };
}
