import { FIELD_MACHINES, formatRupees, type MachineType } from '@farm/shared';
import { colour, radius, space } from '@farm/shared/tokens';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftQuote } from '@/features/draft';
import { useTranslation, useWords } from '@/i18n';
import { Column, Icon, Text, Touchable } from '@/ui';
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
  if (quote.place?.mustAskRegion) return null;

  const rents = FIELD_MACHINES.flatMap((machineType) => {
    const total = quote.totalFor(machineType);
    const ground = { backgroundColor: tintOf(machineType).ground };
    return total ? [{ machineType, total, ground }] : [];
  });
  if (rents.every(({ machineType }) => machineType === current)) return null;

  return (
    <Column gap="sm">
      <Text variant="cardTitle" heading>
        {t('quote.compare')}
      </Text>
      <ScrollRow role="group" aria-label={t('quote.compare')}>
        {rents.map(({ machineType, total, ground }) => (
          <Touchable
            key={machineType}
            selected={machineType === current}
            style={[styles.tile, ground, machineType === current && styles.chosen]}
            onPress={() => onSwitch(machineType)}
          >
            <MachineDrawing machineType={machineType} size={64} />
            <Text variant="small">{words.machine(machineType)}</Text>
            <Text variant="strong">{formatRupees(total)}</Text>
            {machineType === current && (
              <View style={styles.tick}>
                <Icon icon={Check} size={14} tone="inverse" />
              </View>
            )}
          </Touchable>
        ))}
      </ScrollRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colour.page,
  },
  chosen: { borderColor: colour.action },
  tick: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colour.action,
  },
});
