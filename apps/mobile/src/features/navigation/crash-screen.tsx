import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { reportCrash } from '@/platform/crashes';
import { EmptyState, Screen } from '@/ui';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => reportCrash(error), [error]);
  return (
    <Screen>
      <EmptyState
        danger
        icon={TriangleAlert}
        title={t('common.crashed.title')}
        message={t('common.crashed.message')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </Screen>
  );
}
