import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { EmptyState, Screen } from '@/ui';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={Signpost}
        title={t('common.notFound.title')}
        action={{ label: t('common.notFound.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
