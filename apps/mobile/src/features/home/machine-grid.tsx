import { LANGUAGE_DETAILS, MACHINE_TYPES, unitOf, type MachineType } from '@farm/shared';
import { radius, space, typeScale } from '@farm/shared/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLanguage, useTranslation, useWords } from '@/i18n';
import { Skeleton, Text, Touchable, useTextScale } from '@/ui';
import { MachineDrawing, tintOf } from '@/ui/machines/machine-drawing';
import { useLocalRates } from './use-local-rates';
import { useOpenDraft } from './use-open-draft';

/** The screen width that three names need side by side, so that none breaks inside a word. */
const THREE_ACROSS = { usual: 280, longWords: 360 };

function useLayout(): { isThreeAcross: boolean; hasLongWords: boolean } {
  const { width } = useWindowDimensions();
  const fontScale = useTextScale();
  const { script } = LANGUAGE_DETAILS[useLanguage()];
  const hasLongWords = script === 'tamil' || script === 'malayalam';
  const needed = THREE_ACROSS[hasLongWords ? 'longWords' : 'usual'];
  return { isThreeAcross: width / fontScale >= needed, hasLongWords };
}

export function MachineGrid(): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const { district, isLoading } = useLocalRates();
  const openDraft = useOpenDraft();
  const { isThreeAcross, hasLongWords } = useLayout();
  const cell = isThreeAcross ? styles.third : styles.half;

  const tile = (machineType: MachineType): ReactNode => {
    const rate = district?.byMachine[machineType]?.pricePerUnit;
    const unit = unitOf(machineType);
    const name = words.machine(machineType);
    const ground = { backgroundColor: tintOf(machineType).ground };
    return (
      <View key={machineType} style={[styles.cell, cell]}>
        <Touchable
          testID={`machine-${machineType}`}
          style={[styles.tile, ground]}
          onPress={() => openDraft(machineType)}
          onLongPress={() => router.navigate(`/machine/${machineType}`)}
        >
          <MachineDrawing machineType={machineType} size={80} />
          <Text variant={isThreeAcross && hasLongWords ? 'caption' : 'label'} centred>
            {name}
          </Text>
          {isLoading && <Skeleton height={typeScale.caption.lineHeight} width={64} />}
          {district && (
            <Text variant="caption" tone={rate ? 'green' : 'muted'} centred>
              {rate ? t(`home.per.${unit}`, { rate }) : t('home.noRate')}
            </Text>
          )}
        </Touchable>
      </View>
    );
  };

  return <View style={styles.grid}>{MACHINE_TYPES.map(tile)}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  third: { width: '33.33%' },
  half: { width: '50%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: space.xs,
    paddingBottom: space.sm,
    borderRadius: radius.card,
  },
});
