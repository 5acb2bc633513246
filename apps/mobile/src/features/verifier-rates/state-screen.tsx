import { STATES, districtOf, type State } from '@farm/places/districts';
import type { DistrictRates } from '@farm/shared/contracts';
import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Funnel from 'lucide-react-native/icons/funnel';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTranslation, useWords } from '@/i18n';
import { Button, Chip, Column, EmptyState, QueryView, Row, Screen } from '@/ui';
import { CoverageRow } from './coverage-row';
import { useExportSheet } from './export-sheet';
import { BackToRates, open } from './navigation';
import { useRateTableQuery } from './rate-admin-api';
import { RateGrid } from './rate-grid';

/** Nine machine columns need this much. */
const GRID_WIDTH = 960;

function DistrictList({ districts }: { districts: DistrictRates[] }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const detailOf = ({ rates, missing }: DistrictRates): string | undefined => {
    if (missing.length === 0) {
      return rates.some(({ isSample }) => isSample) ? t('verifier.sample') : undefined;
    }
    const machines = missing.map((type) => words.machine(type)).join(', ');
    return t('verifier.missingMachines', { machines });
  };
  return (
    <Column>
      {districts.map((district) => (
        <CoverageRow
          key={district.region}
          label={districtOf(district.region)?.name ?? district.region}
          detail={detailOf(district)}
          rateCount={district.rates.length}
          missingCount={district.missing.length}
          onPress={() => open.district(district.region)}
        />
      ))}
    </Column>
  );
}

function StateRates({ state }: { state: State }): ReactNode {
  const words = useWords();
  const { t } = useTranslation();
  const isDesk = useWindowDimensions().width >= GRID_WIDTH;
  const [onlyMissing, setOnlyMissing] = useState(false);
  const query = useRateTableQuery(state.key);
  const exportControl = useExportSheet(state.key);
  const Table = isDesk ? RateGrid : DistrictList;
  return (
    <Screen
      back
      wide={isDesk}
      scroll={!isDesk}
      title={words.state(state.key)}
      onRefresh={query.refetch}
    >
      <Row wrap spread>
        <Chip
          icon={Funnel}
          label={t('verifier.onlyMissing')}
          selected={onlyMissing}
          onPress={() => setOnlyMissing(!onlyMissing)}
        />
        <Button compact kind="plain" icon={Download} {...exportControl} />
      </Row>
      <QueryView query={query}>
        {(all) => {
          const districts = all.filter(({ missing }) => !onlyMissing || missing.length > 0);
          if (districts.length > 0) return <Table districts={districts} />;
          return <EmptyState icon={Check} title={t('verifier.nothingMissing')} />;
        }}
      </QueryView>
    </Screen>
  );
}

export function StateScreen(): ReactNode {
  const params = useLocalSearchParams<{ state?: string }>();
  const state = STATES.find(({ key }) => key === params.state);
  return state ? <StateRates state={state} /> : <BackToRates />;
}
