import { bookingReference, formatRupees, mayReport, type ReportKind } from '@farm/shared';
import type { Report } from '@farm/shared/contracts';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation, useWords } from '@/i18n';
import { BookingStatusChip, Button, Card, Column, Divider, Row, Text } from '@/ui';
import { ContactRow } from './contact-row';
import { MoreButton } from './paging';
import { ReasonSheet } from './reason-sheet';
import { useCloseJobMutation, useReportsInfiniteQuery } from './verifier-api';
import { WorkList } from './work-list';

function ReportCard({ report, onClose }: { report: Report; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const { kind, by, status } = report;
  const isStuck = kind === 'problem' && mayReport(status, by, kind);
  const job = [words.machine(report.machineType), formatRupees(report.total)];
  return (
    <Card>
      <Column>
        <Text variant="cardTitle">{t(`verifier.${kind}`)}</Text>
        <Text variant="small" tone="muted">
          {`${t(`verifier.${by}Reported`)} · ${words.dateTime(Date.parse(report.createdAt))}`}
        </Text>
      </Column>
      {report.note ? <Text>{report.note}</Text> : null}
      <Row wrap spread>
        <Text variant="label">{[...job, bookingReference(report.bookingId)].join(' · ')}</Text>
        <BookingStatusChip status={status} />
      </Row>
      <Divider />
      <ContactRow side="farmer" person={report.farmer} />
      <ContactRow side="driver" person={report.driver} />
      {isStuck && <Button compact kind="danger" label={t('verifier.closeJob')} onPress={onClose} />}
    </Card>
  );
}

export function ReportList({
  kind,
  filters,
}: {
  kind?: ReportKind;
  filters: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const query = useReportsInfiniteQuery({ kind });
  const [closeJob] = useCloseJobMutation();
  const [closing, setClosing] = useState<string | null>(null);
  return (
    <WorkList
      title={t('common.tabs.reports')}
      filters={filters}
      query={query}
      items={query.currentData?.pages.flat()}
      empty={{ icon: Flag, title: t('verifier.noReports') }}
      renderItem={(report) => (
        <ReportCard key={report.id} report={report} onClose={() => setClosing(report.bookingId)} />
      )}
    >
      <MoreButton query={query} />
      {closing && (
        <ReasonSheet
          title={bookingReference(closing)}
          message={t('verifier.closeHint')}
          confirmLabel={t('verifier.closeJob')}
          doneMessage={t('verifier.closed')}
          send={(reason) => closeJob({ bookingId: closing, reason })}
          onClose={() => setClosing(null)}
        />
      )}
    </WorkList>
  );
}
