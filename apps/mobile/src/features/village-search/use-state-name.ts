import { useTranslation } from '@/i18n';

/** Gives a state's name in the user's language. */
export function useStateName(): (stateKey: string) => string {
  const names: Record<string, string> = useTranslation().t('villages.states', {
    returnObjects: true,
  });
  return (stateKey) => names[stateKey] ?? stateKey;
}
