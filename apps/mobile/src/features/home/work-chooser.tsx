import { MACHINE_TYPES, MACHINES_FOR_WORK, WORKS, type MachineType, type Work } from '@farm/shared';
import { space } from '@farm/shared/tokens';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sprout from 'lucide-react-native/icons/sprout';
import Truck from 'lucide-react-native/icons/truck';
import Wheat from 'lucide-react-native/icons/wheat';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation, useWords } from '@/i18n';
import { Chip, Column, ListRow, Row, Sheet, Text, type IconShape } from '@/ui';
import { MachineDrawing } from '@/ui/machines/machine-drawing';

const ICONS: Record<Work, IconShape> = {
  ploughing: Layers,
  rotavating: RotateCw,
  levelling: Ruler,
  sowing: Sprout,
  spraying: SprayCan,
  transport: Truck,
  digging: Pickaxe,
  harvesting: Wheat,
};

/** For the farmer who knows the work and not the machine. */
export function WorkChooser(): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const [list, setList] = useState<{ title: string; machines: readonly MachineType[] } | null>(
    null,
  );

  const show = (title: string, machines: readonly MachineType[]): void => {
    setList(machines.length > 1 ? { title, machines } : null);
    if (machines.length === 1) router.navigate(`/machine/${machines[0]}`);
  };

  return (
    <Column gap="sm">
      <Text variant="cardTitle" heading>
        {t('home.byWork')}
      </Text>
      <Row wrap>
        {WORKS.map((work) => (
          <Chip
            key={work}
            icon={ICONS[work]}
            style={styles.work}
            label={t(`home.work.${work}`)}
            onPress={() => show(t(`home.work.${work}`), MACHINES_FOR_WORK[work])}
          />
        ))}
      </Row>
      <ListRow
        icon={Info}
        label={t('home.about')}
        onPress={() => show(t('home.about'), MACHINE_TYPES)}
      />
      {list && (
        <Sheet visible title={list.title} onClose={() => setList(null)}>
          <Column>
            {list.machines.map((machineType) => (
              <ListRow
                key={machineType}
                leading={<MachineDrawing machineType={machineType} size={64} />}
                label={words.machine(machineType)}
                detail={t(`home.does.${machineType}`)}
                onPress={() => show(list.title, [machineType])}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  work: { minWidth: '48%', flexGrow: 1, paddingHorizontal: space.sm },
});
