import { FIELD_MACHINES, formatRupees, type MachineType } from '@farm/shared';
import { radius, space } from '@farm/shared/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { pricingIn, type DraftQuote } from '@/features/draft';
import { useTranslation, useWords } from '@/i18n';
import { Column, Text, Touchable } from '@/ui';
import { MachineDrawing, tintOf } from '@/ui/machines/machine-drawing';
import { ScrollRow } from '@/ui/scroll-row';

interface CompareMachinesProps {
  current: MachineType;
  quote: DraftQuote;
  onSwitch: (machineType: MachineType) => void;
}

export function CompareMachines({ current, quote, onSwitch }: CompareMachinesProps): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const { measure, place, known } = quote;
  if (!measure || !place || place.mustAskRegion) return null;

  const others = FIELD_MACHINES.flatMap((machineType) => {
    const { price } = pricingIn(place.region, known, { machineType, measure });
    const ground = { backgroundColor: tintOf(machineType).ground };
    return price && machineType !== current ? [{ machineType, total: price.total, ground }] : [];
  });
  if (others.length === 0) return null;

  return (
    <Column gap="sm">
      <Text variant="cardTitle" heading>
        {t('quote.compare')}
      </Text>
      <ScrollRow role="group" aria-label={t('quote.compare')}>
        {others.map(({ machineType, total, ground }) => (
          <Touchable
            key={machineType}
            style={[styles.tile, ground]}
            onPress={() => onSwitch(machineType)}
          >
            <MachineDrawing machineType={machineType} size={64} />
            <Text variant="small">{words.machine(machineType)}</Text>
            <Text variant="strong">{formatRupees(total)}</Text>
          </Touchable>
        ))}
      </ScrollRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 92, alignItems: 'center', padding: space.sm, borderRadius: radius.card },
});
