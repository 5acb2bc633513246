import { isForNow } from '@farm/shared';
import type { DriverRequest } from '@farm/shared/contracts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Failure } from '@/api';
import { placeName } from '@/features/booking/place-name';
import { useTranslation, useWords } from '@/i18n';
import { useAppDispatch } from '@/store';
import { Button, Card, Column, Icon, Note, Row, Text, toast, type IconShape } from '@/ui';
import { FieldOutline } from '@/ui/field-outline';
import { FixedPrice } from '@/ui/fixed-price';
import { MachineDrawing } from '@/ui/machines/machine-drawing';
import { useDeclineRequestMutation } from './requests-api';
import { requestRemoved } from './requests-slice';

function Fact(props: { icon: IconShape; text: string; detail: string }): ReactNode {
  return (
    <Row top>
      <Icon icon={props.icon} tone="green" />
      <Column grow>
        <Text variant="label">{props.text}</Text>
        <Text variant="small" tone="muted">
          {props.detail}
        </Text>
      </Column>
    </Row>
  );
}

interface RequestCardProps {
  request: DriverRequest;
  now: number;
  isGone: boolean;
  isAccepting: boolean;
  /** Why the last Accept got no answer. */
  failure: Failure | null;
  canAnswer: boolean;
  onAccept: () => void;
}

export function RequestCard(props: RequestCardProps): ReactNode {
  const { request, now, isGone, isAccepting, failure, canAnswer, onAccept } = props;
  const { t } = useTranslation();
  const words = useWords();
  const dispatch = useAppDispatch();
  const [sendDecline, declining] = useDeclineRequestMutation();
  const { id, machineType, outline, total } = request;

  const decline = async (): Promise<void> => {
    const { error } = await sendDecline(id);
    if (error) toast.error(words.failure(error));
    else dispatch(requestRemoved(id));
  };

  return (
    <Card testID={`request-${id}`}>
      <Row wrap spread>
        <Row gap="md" style={styles.machine}>
          <MachineDrawing machineType={machineType} size={56} />
          <Column style={styles.machine}>
            <Text variant="cardTitle">{words.machine(machineType)}</Text>
            <Text tone="muted">{words.quantity(request.quantity, request.unit)}</Text>
          </Column>
        </Row>
        <FixedPrice price={request} variant="compact" />
      </Row>
      <Row gap="md">
        <Column grow gap="sm">
          <Fact
            icon={MapPin}
            text={t('driver.requests.away', { km: request.distanceKm.toFixed(1) })}
            detail={placeName(request)}
          />
          <Fact
            icon={CalendarClock}
            text={isForNow(request) ? t('common.now') : words.when(request, now)}
            detail={t('driver.requests.length', {
              length: words.duration(request.estimatedMinutes),
            })}
          />
        </Column>
        {outline && <FieldOutline outline={outline} size={72} />}
      </Row>
      {isGone && <Note tone="plain">{t('driver.requests.gone')}</Note>}
      {failure && (
        <Note tone="danger" title={t('driver.requests.noAnswer')}>
          {words.failure(failure)}
        </Note>
      )}
      <Column gap="xs">
        <Button
          label={failure ? t('common.retry') : t('driver.requests.accept', { total })}
          busy={isAccepting}
          disabled={!isAccepting && (isGone || !canAnswer || declining.isLoading)}
          onPress={onAccept}
        />
        {!failure && (
          <Button
            kind="plain"
            compact
            label={t('driver.requests.decline')}
            busy={declining.isLoading}
            disabled={isGone || isAccepting || !canAnswer}
            onPress={() => void decline()}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ machine: { flexShrink: 1, maxWidth: '100%' } });
