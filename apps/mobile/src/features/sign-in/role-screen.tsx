import { LIMITS, countCharacters } from '@farm/shared';
import { useState, type ReactNode } from 'react';
import { signOut, useChangeMeMutation } from '@/features/session';
import { useTranslation, useWords } from '@/i18n';
import { useAppDispatch } from '@/store';
import { Button, ChoiceRow, Column, Note, Screen, Text, TextField } from '@/ui';
import { FarmerDrawing } from '@/ui/farmer-drawing';
import { MachineDrawing } from '@/ui/machines/machine-drawing';

const PICTURE_SIZE = 64;

export function RoleScreen(): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const dispatch = useAppDispatch();
  const [role, setRole] = useState<'farmer' | 'driver'>('farmer');
  const [name, setName] = useState('');
  const [changeMe, { isLoading, error }] = useChangeMeMutation();
  // A driver gives their name with their licence, on the next screen.
  const givenName = role === 'farmer' ? name.trim() : '';

  return (
    <Screen
      back={() => void dispatch(signOut())}
      footer={
        <>
          {error ? <Note tone="danger">{words.failure(error)}</Note> : null}
          <Button
            label={t('common.continue')}
            busy={isLoading}
            disabled={countCharacters(givenName) > LIMITS.nameCharacters}
            onPress={() => void changeMe({ role, name: givenName || undefined })}
          />
        </>
      }
    >
      <Text variant="title" heading>
        {t('account.whoAreYou')}
      </Text>
      <Column gap="md" role="radiogroup" aria-label={t('account.whoAreYou')}>
        <ChoiceRow
          large
          leading={<FarmerDrawing size={PICTURE_SIZE} />}
          label={t('account.roles.farmer')}
          detail={t('account.farmerDetail')}
          selected={role === 'farmer'}
          onPress={() => setRole('farmer')}
        />
        <ChoiceRow
          large
          leading={<MachineDrawing machineType="tractor" size={PICTURE_SIZE} />}
          label={t('account.roles.driver')}
          detail={t('account.driverDetail')}
          selected={role === 'driver'}
          onPress={() => setRole('driver')}
        />
      </Column>
      {role === 'farmer' && (
        <TextField
          label={t('account.name')}
          hint={t('account.nameHint')}
          value={name}
          maxCharacters={LIMITS.nameCharacters}
          autoComplete="name"
          autoCapitalize="words"
          onChangeText={setName}
        />
      )}
    </Screen>
  );
}
