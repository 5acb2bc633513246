import { searchDistricts } from '@farm/places/districts';
import type { StateCoverage } from '@farm/shared/contracts';
import Download from 'lucide-react-native/icons/download';
import Search from 'lucide-react-native/icons/search';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation, useWords } from '@/i18n';
import { Button, Column, ListRow, QueryView, Row, Screen, Text, TextField } from '@/ui';
import { CoverageRow } from './coverage-row';
import { useExportSheet } from './export-sheet';
import { open } from './navigation';
import { useCoverageQuery } from './rate-admin-api';

const MATCHES_SHOWN = 20;

function Matches({ text }: { text: string }): ReactNode {
  const words = useWords();
  const { t } = useTranslation();
  const districts = searchDistricts(text).slice(0, MATCHES_SHOWN);
  if (districts.length === 0) return <Text tone="muted">{t('verifier.noDistrict')}</Text>;
  return (
    <Column>
      {districts.map(({ region, name, stateKey }) => (
        <ListRow
          key={region}
          label={name}
          detail={words.state(stateKey)}
          onPress={() => open.district(region)}
        />
      ))}
    </Column>
  );
}

/** The states that are served come first. */
function States({ coverage }: { coverage: StateCoverage[] }): ReactNode {
  const words = useWords();
  const states = [...coverage].sort((a, b) => Math.sign(b.rateCount) - Math.sign(a.rateCount));
  return (
    <Column>
      {states.map(({ state, ...counts }) => (
        <CoverageRow
          key={state}
          label={words.state(state)}
          onPress={() => open.state(state)}
          {...counts}
        />
      ))}
    </Column>
  );
}

export function StatesScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useCoverageQuery();
  const exportControl = useExportSheet();
  return (
    <Screen title={t('common.tabs.rates')} onRefresh={query.refetch}>
      <TextField
        icon={Search}
        label={t('verifier.findDistrict')}
        value={search}
        autoCorrect={false}
        onChangeText={setSearch}
      />
      {search.trim() ? (
        <Matches text={search} />
      ) : (
        <>
          <Row wrap>
            <Button
              compact
              kind="outlined"
              icon={Upload}
              label={t('verifier.import')}
              style={styles.tool}
              onPress={open.import}
            />
            <Button
              compact
              kind="outlined"
              icon={Download}
              style={styles.tool}
              {...exportControl}
            />
          </Row>
          <QueryView query={query}>{(coverage) => <States coverage={coverage} />}</QueryView>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ tool: { flexGrow: 1 } });
