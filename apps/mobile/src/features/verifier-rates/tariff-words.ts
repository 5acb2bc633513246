import { unitOf, type MachineType, type Tariff } from '@farm/shared';
import { useTranslation, useWords } from '@/i18n';

/** "₹900 per acre, minimum ₹500", or "No rate". */
export function useTariffWords(): (tariff: Tariff | null, machineType: MachineType) => string {
  const { t } = useTranslation();
  const words = useWords();
  return (tariff, machineType) =>
    tariff
      ? t('verifier.tariff', {
          rate: words.rate(tariff.pricePerUnit, unitOf(machineType)),
          minimum: tariff.minCharge,
        })
      : t('verifier.noRate');
}
