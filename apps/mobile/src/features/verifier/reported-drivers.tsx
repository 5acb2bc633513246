import type { ReportedDriver } from '@farm/shared/contracts';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Button, Card, StatusChip, Text } from '@/ui';
import { ContactRow } from './contact-row';
import { RejectSheet } from './reject-sheet';
import { useReportedDriversQuery } from './verifier-api';
import { WorkList } from './work-list';

export function ReportedDrivers({ filters }: { filters: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = useReportedDriversQuery();
  const [chosen, setChosen] = useState<ReportedDriver | null>(null);
  return (
    <WorkList
      title={t('common.tabs.reports')}
      filters={filters}
      query={query}
      items={query.currentData}
      empty={{ icon: Flag, title: t('verifier.noReports') }}
      renderItem={(driver) => (
        <Card key={driver.userId}>
          <ContactRow side="driver" person={driver} />
          <Text>
            {t('verifier.askedMoreCount', { times: driver.askedMoreCount, jobs: driver.jobCount })}
          </Text>
          {driver.verifyStatus === 'approved' ? (
            <Button
              compact
              kind="danger"
              label={t('verifier.withdrawApproval')}
              onPress={() => setChosen(driver)}
            />
          ) : (
            <StatusChip tone="neutral" label={t(`verifier.${driver.verifyStatus}`)} />
          )}
        </Card>
      )}
    >
      {chosen && <RejectSheet driver={chosen} onClose={() => setChosen(null)} />}
    </WorkList>
  );
}
