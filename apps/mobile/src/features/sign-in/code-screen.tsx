import { LIMITS, formatPhone } from '@farm/shared';
import { space } from '@farm/shared/tokens';
import { Redirect } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isRefusal } from '@/api';
import { signIn, useVerifyCodeMutation } from '@/features/session';
import { useTranslation, useWords } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store';
import { Button, Column, IconDisc, Screen, Text, TextField, toast } from '@/ui';
import { maskCode } from './masks';
import { ResendButton } from './resend-button';
import { selectSentCode, useCodeSender } from './sent-code';

function CodeForm({ phone, sentAt }: { phone: string; sentAt: number }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [fault, setFault] = useState<string | null>(null);
  const [verifyCode, { isLoading, isSuccess }] = useVerifyCodeMutation();
  const sender = useCodeSender();

  const submit = async (typed: string): Promise<void> => {
    if (isLoading) return;
    if (typed.length < LIMITS.codeDigits) {
      setFault(t('account.codeIncomplete', { digits: LIMITS.codeDigits }));
      return;
    }
    setFault(null);
    const { data, error } = await verifyCode({ phone, code: typed });
    if (data) {
      await dispatch(signIn(data));
      return;
    }
    setFault(words.failure(error));
    // Each try counts, so a bad code is cleared. One that was never checked can be sent again.
    if (isRefusal(error, 'wrong_code') || isRefusal(error, 'code_expired')) setCode('');
  };

  const change = (text: string): void => {
    const next = maskCode(text);
    if (next === code) return;
    setCode(next);
    setFault(null);
    if (next.length === LIMITS.codeDigits) void submit(next);
  };

  const resend = async (): Promise<void> => {
    setFault(null);
    if (!(await sender.send(phone))) return;
    setCode('');
    toast.success(t('account.resent'));
  };

  return (
    <Screen
      back
      footer={
        <Button
          label={t('account.signIn')}
          busy={isLoading || isSuccess}
          onPress={() => void submit(code)}
        />
      }
    >
      <IconDisc icon={MessageSquareText} size={64} />
      <Column gap="xs">
        <Text variant="title" heading>
          {t('account.enterCode')}
        </Text>
        <Text tone="muted">
          {t('account.codeSentTo', { phone: formatPhone(phone).replace(' ', '\u00A0') })}
        </Text>
      </Column>
      <TextField
        large
        autoFocus
        label={t('account.code', { digits: LIMITS.codeDigits })}
        value={code}
        error={fault ?? (sender.error ? words.failure(sender.error) : null)}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
        onChangeText={change}
        onSubmitEditing={() => void submit(code)}
      />
      <ResendButton sentAt={sentAt} busy={sender.isSending} onPress={() => void resend()} />
    </Screen>
  );
}

export function CodeScreen(): ReactNode {
  const sent = useAppSelector(selectSentCode);
  return sent ? <CodeForm {...sent} /> : <Redirect href="/sign-in" />;
}

const styles = StyleSheet.create({ code: { textAlign: 'center', letterSpacing: space.sm } });
