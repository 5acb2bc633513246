import { DAY, formatPhone } from '@farm/shared';
import type { DeletionRequest } from '@farm/shared/contracts';
import Clock from 'lucide-react-native/icons/clock';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { serverNow } from '@/api';
import { useTranslation, useWords } from '@/i18n';
import { Button, Card, Column, ConfirmSheet, Row, StatusChip, Text, toast } from '@/ui';
import { nameOf } from './name-of';
import { MoreButton } from './paging';
import { useDeletionsInfiniteQuery, useEraseMutation } from './verifier-api';
import { WorkList } from './work-list';

const DUE_SOON = 7 * DAY;

function RequestCard(props: { request: DeletionRequest; onErase: () => void }): ReactNode {
  const { request, onErase } = props;
  const { t } = useTranslation();
  const words = useWords();
  const dueAt = Date.parse(request.dueAt);
  const asked = t('verifier.askedOn', {
    date: words.date(Date.parse(request.deletionRequestedAt)),
  });
  return (
    <Card label={nameOf(request)}>
      <Column>
        <Text variant="cardTitle">{nameOf(request)}</Text>
        <Text variant="small" tone="muted">
          {request.name ? `${formatPhone(request.phone)} · ${asked}` : asked}
        </Text>
      </Column>
      <Row wrap spread>
        <StatusChip
          icon={Clock}
          tone={dueAt - serverNow() < DUE_SOON ? 'danger' : 'neutral'}
          label={t('verifier.dueOn', { date: words.date(dueAt) })}
        />
        <Button compact kind="danger" label={t('verifier.erase')} onPress={onErase} />
      </Row>
    </Card>
  );
}

function EraseSheet(props: { request: DeletionRequest; onClose: () => void }): ReactNode {
  const { request, onClose } = props;
  const { t } = useTranslation();
  const words = useWords();
  const [erase, { isLoading, error }] = useEraseMutation();
  const confirm = async (): Promise<void> => {
    if ((await erase(request.userId)).error) return;
    toast.success(t('verifier.eraseDone'));
    onClose();
  };
  return (
    <ConfirmSheet
      visible
      danger
      title={nameOf(request)}
      message={t('verifier.eraseWarning')}
      confirmLabel={t('verifier.erase')}
      busy={isLoading}
      error={error ? words.failure(error) : null}
      onConfirm={() => void confirm()}
      onClose={onClose}
    />
  );
}

export function DeletionsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDeletionsInfiniteQuery();
  const [chosen, setChosen] = useState<DeletionRequest | null>(null);
  return (
    <WorkList
      title={t('common.tabs.deletions')}
      query={query}
      items={query.currentData?.pages.flat()}
      empty={{ icon: UserX, title: t('verifier.noDeletions') }}
      renderItem={(request) => (
        <RequestCard key={request.userId} request={request} onErase={() => setChosen(request)} />
      )}
    >
      <MoreButton query={query} />
      {chosen && <EraseSheet request={chosen} onClose={() => setChosen(null)} />}
    </WorkList>
  );
}
