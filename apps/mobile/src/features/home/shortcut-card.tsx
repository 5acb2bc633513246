import type { MachineType, Measure } from '@farm/shared';
import { colour, radius, space } from '@farm/shared/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '@/i18n';
import { Column, Icon, Row, Text, Touchable } from '@/ui';
import { MachineDrawing } from '@/ui/machines/machine-drawing';

interface ShortcutCardProps {
  title: string;
  machineType: MachineType;
  measure: Pick<Measure, 'quantity' | 'unit'> | null;
  onPress: () => void;
  /** A second control, in the chevron's place. */
  children?: ReactNode;
}

/** Work that is already marked, one tap from its quote. */
export function ShortcutCard(props: ShortcutCardProps): ReactNode {
  const { title, machineType, measure, onPress, children } = props;
  const words = useWords();
  const machine = words.machine(machineType);
  return (
    <Row gap="xs" style={styles.card}>
      <Touchable style={styles.main} onPress={onPress}>
        <MachineDrawing machineType={machineType} size={48} />
        <Column grow>
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="muted">
            {measure ? `${machine} · ${words.quantity(measure.quantity, measure.unit)}` : machine}
          </Text>
        </Column>
        {!children && <Icon icon={ChevronRight} tone="muted" />}
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, borderRadius: radius.card, backgroundColor: colour.sunken },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
