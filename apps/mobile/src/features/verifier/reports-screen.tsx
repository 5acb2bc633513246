import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Chip, Row } from '@/ui';
import { ReportList } from './report-list';
import { ReportedDrivers } from './reported-drivers';

const VIEWS = ['allReports', 'problems', 'byDriver'] as const;

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('allReports');
  const filters = (
    <Row wrap>
      {VIEWS.map((each) => (
        <Chip
          key={each}
          label={t(`verifier.${each}`)}
          selected={each === view}
          onPress={() => setView(each)}
        />
      ))}
    </Row>
  );
  if (view === 'byDriver') return <ReportedDrivers filters={filters} />;
  return <ReportList kind={view === 'problems' ? 'problem' : undefined} filters={filters} />;
}
