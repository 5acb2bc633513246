import { LIMITS, countCharacters } from '@farm/shared';
import { useState, type ReactNode } from 'react';
import { useChangeMeMutation } from '@/features/session';
import { useTranslation, useWords } from '@/i18n';
import { ConfirmSheet, TextField } from '@/ui';
import type { SettingsSheetProps } from './account-sheets';

export function NameSheet({ user, onClose }: SettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const [name, setName] = useState(user.name ?? '');
  const [changeMe, { isLoading, error }] = useChangeMeMutation();
  const length = countCharacters(name);
  const isValid = length > 0 && length <= LIMITS.nameCharacters;
  const save = async (): Promise<void> => {
    if (isValid && (await changeMe({ name })).data) onClose();
  };
  return (
    <ConfirmSheet
      visible
      title={t('account.changeName')}
      confirmLabel={t('common.save')}
      busy={isLoading}
      disabled={!isValid}
      error={error && words.failure(error)}
      onConfirm={() => void save()}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('account.name')}
        value={name}
        maxCharacters={LIMITS.nameCharacters}
        autoComplete="name"
        autoCapitalize="words"
        onChangeText={setName}
        onSubmitEditing={() => void save()}
      />
    </ConfirmSheet>
  );
}
