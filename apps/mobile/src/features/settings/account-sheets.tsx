import { DAY, DURATIONS } from '@farm/shared';
import type { User } from '@farm/shared/contracts';
import { useState, type ReactNode } from 'react';
import {
  selectUnsentSteps,
  signOut,
  useChangeMeMutation,
  useRequestDeletionMutation,
} from '@/features/session';
import { useTranslation, useWords } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store';
import { ConfirmSheet, Note } from '@/ui';

export interface SettingsSheetProps {
  user: User;
  onClose: () => void;
}

export function otherRole({ role }: User): 'farmer' | 'driver' {
  return role === 'farmer' ? 'driver' : 'farmer';
}

/** On success the route guards take the person to their new home. */
export function RoleSheet({ user, onClose }: SettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const [changeMe, { isLoading, error }] = useChangeMeMutation();
  const role = otherRole(user);
  return (
    <ConfirmSheet
      visible
      title={t(`account.switchTo.${role}`)}
      message={t('account.switchMessage')}
      confirmLabel={t('common.continue')}
      busy={isLoading}
      error={error && words.failure(error)}
      onConfirm={() => void changeMe({ role })}
      onClose={onClose}
    />
  );
}

export function DeletionSheet({ onClose }: SettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const [requestDeletion, { isLoading, error }] = useRequestDeletionMutation();
  const confirm = async (): Promise<void> => {
    if (!(await requestDeletion()).error) onClose();
  };
  return (
    <ConfirmSheet
      visible
      danger
      title={t('account.deleteData')}
      message={t('account.deleteMessage', { days: DURATIONS.erasureDue / DAY })}
      confirmLabel={t('account.deleteConfirm')}
      busy={isLoading}
      error={error && words.failure(error)}
      onConfirm={() => void confirm()}
      onClose={onClose}
    />
  );
}

export function SignOutSheet({ onClose }: SettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsent = useAppSelector(selectUnsentSteps);
  const [isLeaving, setLeaving] = useState(false);
  const confirm = (): void => {
    setLeaving(true);
    void dispatch(signOut());
  };
  return (
    <ConfirmSheet
      visible
      danger={unsent > 0}
      title={t('account.signOut')}
      message={t('account.signOutMessage')}
      confirmLabel={t('account.signOut')}
      busy={isLeaving}
      onConfirm={confirm}
      onClose={onClose}
    >
      {unsent > 0 && <Note tone="danger">{t('account.unsentSteps', { count: unsent })}</Note>}
    </ConfirmSheet>
  );
}
