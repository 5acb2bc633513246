import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { ConfirmSheet } from '@/ui';

/** Asks before any way of going back drops what was typed. */
export function LeaveGuard({ active }: { active: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setHeld(data.action));
  return (
    held && (
      <ConfirmSheet
        visible
        danger
        title={t('verifier.unsaved')}
        confirmLabel={t('verifier.leave')}
        onConfirm={() => navigation.dispatch(held)}
        onClose={() => setHeld(null)}
      />
    )
  );
}
