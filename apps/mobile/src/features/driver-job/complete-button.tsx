import { PAYMENT_METHODS, type PaymentMethod } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { takeStep } from '@/features/job-queue';
import { useTranslation } from '@/i18n';
import { useAppDispatch } from '@/store';
import { Button, ChoiceRow, Column, ConfirmSheet, Text } from '@/ui';
import { FixedPrice } from '@/ui/fixed-price';

const ICONS = { cash: Banknote, upi: Smartphone };

export function CompleteButton({ job }: { job: Booking }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const [paymentMethod, setPaymentMethod] = useState<PaymentMethod | null>(null);
  const { id, total } = job;
  return (
    <>
      <Button icon={CircleCheck} label={t('driver.job.complete')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title={t('driver.job.collect', { total })}
        confirmLabel={t('driver.job.collected', { total })}
        disabled={!paymentMethod}
        onConfirm={() =>
          paymentMethod && dispatch(takeStep(id, { action: 'complete', paymentMethod }))
        }
        onClose={() => setAsking(false)}
      >
        <FixedPrice price={job} variant="line" />
        <Column gap="sm" role="radiogroup" aria-label={t('driver.job.howPaid')}>
          <Text variant="label">{t('driver.job.howPaid')}</Text>
          {PAYMENT_METHODS.map((method) => (
            <ChoiceRow
              key={method}
              icon={ICONS[method]}
              label={t(`driver.job.${method}`)}
              selected={method === paymentMethod}
              onPress={() => setPaymentMethod(method)}
            />
          ))}
        </Column>
      </ConfirmSheet>
    </>
  );
}
