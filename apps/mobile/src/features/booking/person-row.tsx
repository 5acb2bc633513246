import { phonesAreShared } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { space } from '@farm/shared/tokens';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServerNow } from '@/api';
import { useTranslation } from '@/i18n';
import { Card, Column, IconButton, Row, Text } from '@/ui';
import { call } from './call';

interface PersonRowProps {
  side: 'farmer' | 'driver';
  booking: Booking;
  /** More about them, under the name and the call button. */
  children?: ReactNode;
}

/** The other side of a booking, with a call button for as long as the number is shared. */
export function PersonRow({ side, booking, children }: PersonRowProps): ReactNode {
  const { t } = useTranslation();
  const { status, endedAt, [side]: person } = booking;
  // A saved booking may be older than the number's time.
  const isShared = phonesAreShared(status, endedAt ? Date.parse(endedAt) : null, useServerNow());
  if (!person) return null;
  const { name } = person;
  const phone = isShared ? person.phone : null;
  return (
    <Card sunken style={styles.card}>
      <Row gap="md">
        <Column grow>
          <Text variant="caption" tone="muted">
            {t(`booking.side.${side}`)}
          </Text>
          {name ? <Text variant="cardTitle">{name}</Text> : null}
        </Column>
        {phone ? (
          <IconButton
            kind="main"
            icon={Phone}
            label={t('common.call')}
            onPress={() => void call(phone)}
          />
        ) : null}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, padding: space.md } });
