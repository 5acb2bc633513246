import { LIMITS, SECOND } from '@farm/shared';
import type { User } from '@farm/shared/contracts';
import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Tractor from 'lucide-react-native/icons/tractor';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useGetMeQuery } from '@/features/session';
import { useTranslation } from '@/i18n';
import { EmptyState } from '@/ui';

const ASK_EVERY = 15 * SECOND;

function editDetails(): void {
  router.push('/onboarding');
}

function PendingVerification(): ReactNode {
  const { t } = useTranslation();
  useGetMeQuery(undefined, { pollingInterval: ASK_EVERY });
  return (
    <EmptyState
      icon={Hourglass}
      title={t('driver.pending.title')}
      message={t('driver.pending.message')}
      action={{ label: t('driver.pending.edit'), onPress: editDetails }}
    />
  );
}

/** Why a driver is getting no requests, with the one thing that they can do about it. */
export function NotWorking({
  user,
  onGoOnline,
}: {
  user: User;
  onGoOnline: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (user.deletionRequestedAt) {
    const message = t('refusals.deletion_requested');
    return <EmptyState icon={UserX} title={t('driver.home.deleting')} message={message} />;
  }
  if (user.driver?.verifyStatus === 'pending') return <PendingVerification />;
  if (user.driver?.verifyStatus === 'rejected') {
    return (
      <EmptyState
        danger
        icon={FileX}
        title={t('driver.rejected.title')}
        message={user.driver.rejectReason ?? undefined}
        action={{ label: t('driver.rejected.fix'), onPress: editDetails }}
      />
    );
  }
  return (
    <EmptyState
      icon={Tractor}
      title={t('driver.home.restingTitle')}
      message={t('driver.home.restingMessage', { km: LIMITS.matchRadiusKm })}
      action={{ label: t('driver.home.goOnline'), onPress: onGoOnline }}
    />
  );
}
