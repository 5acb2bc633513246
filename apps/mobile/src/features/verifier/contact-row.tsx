import { formatPhone } from '@farm/shared';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { call } from '@/features/booking/call';
import { useTranslation } from '@/i18n';
import { Column, IconButton, Row, Text } from '@/ui';
import { nameOf } from './name-of';

interface ContactRowProps {
  side: 'farmer' | 'driver';
  /** Null once the person is erased. */
  person: { name: string | null; phone: string } | null;
}

export function ContactRow({ side, person }: ContactRowProps): ReactNode {
  const { t } = useTranslation();
  const role = t(`verifier.${side}`);
  return (
    <Row>
      <Column grow>
        <Text variant="strong">{person ? nameOf(person) : t('verifier.erased')}</Text>
        <Text variant="small" tone="muted">
          {person?.name ? `${role} · ${formatPhone(person.phone)}` : role}
        </Text>
      </Column>
      {person && (
        <IconButton
          kind="sunken"
          icon={Phone}
          label={t('verifier.callPerson', { name: nameOf(person) })}
          onPress={() => void call(person.phone)}
        />
      )}
    </Row>
  );
}
