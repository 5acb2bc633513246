import { VERIFY_STATUSES, type VerifyStatus } from '@farm/shared';
import type { DriverReview } from '@farm/shared/contracts';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation, useWords } from '@/i18n';
import { Card, Chip, Column, Icon, Row, StatusChip, Text } from '@/ui';
import { nameOf } from './name-of';
import { MoreButton } from './paging';
import { ReviewSheet } from './review-sheet';
import { useDriverReviewsInfiniteQuery } from './verifier-api';
import { WorkList } from './work-list';

function DriverCard({ driver, onPress }: { driver: DriverReview; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  return (
    <Card onPress={onPress}>
      <Row>
        <Column grow>
          <Text variant="cardTitle">{nameOf(driver)}</Text>
          <Text>{driver.machineTypes.map((type) => words.machine(type)).join(', ')}</Text>
          <Text variant="small" tone="muted">
            {`${driver.village} · ${words.date(Date.parse(driver.submittedAt))}`}
          </Text>
        </Column>
        <Icon icon={ChevronRight} tone="muted" />
      </Row>
      {driver.flags.map((flag) => (
        <StatusChip key={flag} tone="danger" icon={TriangleAlert} label={t(`verifier.${flag}`)} />
      ))}
    </Card>
  );
}

export function DriversScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<VerifyStatus>('pending');
  const [opened, setOpened] = useState<DriverReview | null>(null);
  const query = useDriverReviewsInfiniteQuery(status);
  return (
    <WorkList
      title={t('common.tabs.drivers')}
      filters={
        <Row wrap>
          {VERIFY_STATUSES.map((each) => (
            <Chip
              key={each}
              label={t(`verifier.${each}`)}
              selected={each === status}
              onPress={() => setStatus(each)}
            />
          ))}
        </Row>
      }
      query={query}
      items={query.currentData?.pages.flat()}
      empty={{ icon: BadgeCheck, title: t('verifier.noDrivers') }}
      renderItem={(driver) => (
        <DriverCard key={driver.userId} driver={driver} onPress={() => setOpened(driver)} />
      )}
    >
      <MoreButton query={query} />
      {opened && <ReviewSheet driver={opened} onClose={() => setOpened(null)} />}
    </WorkList>
  );
}
