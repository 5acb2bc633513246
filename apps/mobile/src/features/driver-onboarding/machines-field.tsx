import { MACHINE_TYPES, type MachineType } from '@farm/shared';
import type { ReactNode } from 'react';
import { useTranslation, useWords } from '@/i18n';
import { ChoiceRow, Column, Note, Text } from '@/ui';
import { MachineDrawing } from '@/ui/machines/machine-drawing';

interface MachinesFieldProps {
  chosen: MachineType[];
  isMissing: boolean;
  onChange: (chosen: MachineType[]) => void;
}

export function MachinesField({ chosen, isMissing, onChange }: MachinesFieldProps): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const toggle = (tapped: MachineType): void =>
    onChange(MACHINE_TYPES.filter((type) => chosen.includes(type) !== (type === tapped)));
  return (
    <Column gap="sm" role="group" aria-label={t('driver.details.machineTypes')}>
      <Text variant="label">{t('driver.details.machineTypes')}</Text>
      {isMissing && <Note tone="danger">{t('driver.details.chooseMachine')}</Note>}
      {MACHINE_TYPES.map((type) => (
        <ChoiceRow
          key={type}
          multiple
          label={words.machine(type)}
          leading={<MachineDrawing machineType={type} size={44} />}
          selected={chosen.includes(type)}
          onPress={() => toggle(type)}
        />
      ))}
    </Column>
  );
}
