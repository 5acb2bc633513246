import { districtOf } from '@farm/places/districts';
import { BIG_CHANGE_PERCENT, formatWhole, isBigChange } from '@farm/shared';
import type { BulkOutcome, RateDifference } from '@farm/shared/contracts';
import { colour, space } from '@farm/shared/tokens';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useTranslation, useWords } from '@/i18n';
import { Card, Column, EmptyState, Icon, Note, Row, Text } from '@/ui';
import { useTariffWords } from './tariff-words';

function isBig({ before, after }: RateDifference): boolean {
  return before !== null && isBigChange(before, after);
}

function Difference({ difference }: { difference: RateDifference }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const tariffWords = useTariffWords();
  const { region, machineType, before, after } = difference;
  const district = districtOf(region);
  return (
    <Row top style={styles.difference}>
      <Column grow>
        <Text variant="small" tone="muted">
          {`${words.machine(machineType)} · ${district?.name}, ${district && words.state(district.stateKey)}`}
        </Text>
        <Text variant="strong">{tariffWords(after, machineType)}</Text>
        <Text variant="small" tone={before ? 'muted' : 'green'}>
          {before
            ? t('verifier.was', { before: tariffWords(before, machineType) })
            : t('verifier.added')}
        </Text>
      </Column>
      {isBig(difference) && <Icon icon={TriangleAlert} tone="danger" />}
    </Row>
  );
}

function Summary({ outcome }: { outcome: BulkOutcome }): ReactNode {
  const { t } = useTranslation();
  const number = outcome.differences.filter(isBig).length;
  return (
    <Column gap="md">
      <Card sunken style={styles.counts}>
        {(['added', 'changed', 'unchanged'] as const).map((kind) => (
          <Column key={kind} grow role="group" aria-label={t(`verifier.${kind}`)}>
            <Text variant="title" centred>
              {formatWhole(outcome[kind])}
            </Text>
            <Text variant="small" tone="muted" centred>
              {t(`verifier.${kind}`)}
            </Text>
          </Column>
        ))}
      </Card>
      {number > 0 && (
        <Note tone="danger" icon={TriangleAlert}>
          {t('verifier.bigChanges', { number, percent: BIG_CHANGE_PERCENT })}
        </Note>
      )}
    </Column>
  );
}

/** Big changes come first, then other changes, then new rates. */
function rank(difference: RateDifference): number {
  return Number(isBig(difference)) + Number(difference.before !== null);
}

export function BulkPreview({ outcome }: { outcome: BulkOutcome }): ReactNode {
  const { t } = useTranslation();
  const differences = useMemo(
    () => [...outcome.differences].sort((a, b) => rank(b) - rank(a)),
    [outcome],
  );
  return (
    <FlatList
      data={differences}
      keyExtractor={({ region, machineType }) => `${region} ${machineType}`}
      renderItem={({ item }) => <Difference difference={item} />}
      ListHeaderComponent={<Summary outcome={outcome} />}
      ListEmptyComponent={<EmptyState icon={Check} title={t('verifier.nothingChanges')} />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  counts: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.sm },
  difference: {
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colour.hairline,
  },
});
