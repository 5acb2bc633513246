import { LANGUAGE_DETAILS, parsePhone } from '@farm/shared';
import { space } from '@farm/shared/tokens';
import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { selectSessionWasLost } from '@/features/session';
import { useLanguage, useTranslation, useWords } from '@/i18n';
import { useAppSelector } from '@/store';
import { Button, Chip, Column, Note, Row, Screen, Text, TextField } from '@/ui';
import { MachineDrawing } from '@/ui/machines/machine-drawing';
import { maskPhone } from './masks';
import { useCodeSender } from './sent-code';

const COUNTRY_CODE = '+91';
const SHOWN_MACHINES = ['harvester', 'tractor', 'jcb'] as const;

export function PhoneScreen(): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const { ownName } = LANGUAGE_DETAILS[useLanguage()];
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const [wasTried, setTried] = useState(false);
  const { send, isSending, error } = useCodeSender();
  const wasSignedOut = useAppSelector(selectSessionWasLost);
  const phone = parsePhone(typed);

  const submit = async (): Promise<void> => {
    setTried(true);
    if (!phone) field.current?.focus();
    else if (!isSending && (await send(phone))) router.push('/code');
  };

  return (
    <Screen
      action={<Chip icon={Languages} label={ownName} onPress={() => router.push('/language')} />}
      footer={
        <Button label={t('account.sendCode')} busy={isSending} onPress={() => void submit()} />
      }
    >
      <Row>
        {SHOWN_MACHINES.map((machineType) => (
          <MachineDrawing key={machineType} machineType={machineType} size={84} />
        ))}
      </Row>
      <Column gap="xs" style={styles.welcome}>
        <Text variant="title" heading>
          {t('account.welcome')}
        </Text>
        <Text tone="muted">{t('account.promise')}</Text>
      </Column>
      {wasSignedOut && <Note>{t('refusals.signed_out')}</Note>}
      <TextField
        ref={field}
        large
        label={t('account.phone')}
        prefix={COUNTRY_CODE}
        value={typed}
        hint={t('account.phoneHint')}
        error={wasTried && !phone ? t('refusals.bad_phone') : null}
        inputMode="tel"
        autoComplete="tel"
        onChangeText={(text) => {
          setTyped(maskPhone(text));
          setTried(false);
        }}
        onSubmitEditing={() => void submit()}
      />
      {wasTried && phone && error ? <Note tone="danger">{words.failure(error)}</Note> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ welcome: { paddingBottom: space.sm } });
