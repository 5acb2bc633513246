import { districtOf } from '@farm/places/districts';
import { MACHINE_TYPES, formatRupees, unitOf } from '@farm/shared';
import type { DistrictRates, Rate } from '@farm/shared/contracts';
import { colour, space } from '@farm/shared/tokens';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTranslation, useWords } from '@/i18n';
import { Text, Touchable } from '@/ui';
import { MachineDrawing } from '@/ui/machines/machine-drawing';
import { open } from './navigation';
import type { Subject } from './rate-admin-api';
import { useTariffWords } from './tariff-words';

function Heading(): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  return (
    <View style={[styles.row, styles.heading]}>
      <View style={styles.district}>
        <Text variant="label">{t('verifier.district')}</Text>
      </View>
      {MACHINE_TYPES.map((type) => (
        <View key={type} style={[styles.cell, styles.top]}>
          <MachineDrawing machineType={type} size={40} />
          <Text variant="label" centred>
            {words.machine(type)}
          </Text>
          <Text variant="caption" tone="muted" centred>
            {t(`verifier.${unitOf(type)}Price`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface CellProps extends Subject {
  rate: Rate | undefined;
  /** The district has other rates, so farmers there will miss this one. */
  isServed: boolean;
}

function Cell({ rate, isServed, ...subject }: CellProps): ReactNode {
  const { t } = useTranslation();
  const { region, machineType } = subject;
  const tariff = useTariffWords()(rate ?? null, machineType);
  const label = [districtOf(region)?.name, useWords().machine(machineType), tariff].join(', ');
  return (
    <Touchable
      label={label}
      style={[styles.cell, !rate && isServed && styles.missing]}
      onPress={() => open.rate(subject)}
    >
      {rate ? (
        <>
          <Text variant="strong">{formatRupees(rate.pricePerUnit)}</Text>
          <Text variant="caption" tone="muted" centred>
            {t('verifier.minimum', { amount: rate.minCharge })}
          </Text>
        </>
      ) : (
        <Text variant="small" tone={isServed ? 'danger' : 'muted'} centred>
          {t('verifier.noRate')}
        </Text>
      )}
    </Touchable>
  );
}

function DistrictLine({ region, rates }: DistrictRates): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Touchable style={styles.district} onPress={() => open.district(region)}>
        <Text variant="strong" tone="green">
          {districtOf(region)?.name}
        </Text>
        {rates.some(({ isSample }) => isSample) && (
          <Text variant="caption" tone="muted">
            {t('verifier.sample')}
          </Text>
        )}
      </Touchable>
      {MACHINE_TYPES.map((type) => (
        <Cell
          key={type}
          region={region}
          isServed={rates.length > 0}
          machineType={type}
          rate={rates.find(({ machineType }) => machineType === type)}
        />
      ))}
    </View>
  );
}

/** Districts down, machines across, for a desk. */
export function RateGrid({ districts }: { districts: DistrictRates[] }): ReactNode {
  return (
    <FlatList
      data={districts}
      keyExtractor={({ region }) => region}
      renderItem={({ item }) => <DistrictLine {...item} />}
      ListHeaderComponent={Heading}
      stickyHeaderIndices={[0]}
      initialNumToRender={16}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colour.hairline },
  heading: { backgroundColor: colour.sunken },
  district: { width: 180, justifyContent: 'center', padding: space.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderLeftWidth: 1,
    borderLeftColor: colour.hairline,
  },
  top: { justifyContent: 'flex-start' },
  missing: { backgroundColor: colour.dangerTint },
});
