import { formatRupees, MACHINE_TYPES, type MachineType } from '@farm/shared';
import { useState, type ReactNode } from 'react';
import { edited, EMPTY_DRAFT, useQuoteOf } from '@/features/draft';
import { useTranslation, useWords } from '@/i18n';
import { useAppDispatch } from '@/store';
import { Button, Column, ConfirmSheet, ListRow, Row, Sheet } from '@/ui';
import { MachineDrawing } from '@/ui/machines/machine-drawing';
import { fieldChanged, fieldRemoved, onField, type SavedField } from './fields-slice';
import { FieldNameSheet } from './name-sheet';

interface FieldSheetProps {
  field: SavedField;
  onBook: (machineType: MachineType) => void;
  onClose: () => void;
}

/** Every machine with its rent for one saved field, and the field's rename and delete. */
export function FieldSheet({ field, onBook, onClose }: FieldSheetProps): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const dispatch = useAppDispatch();
  const [task, setTask] = useState<'book' | 'rename' | 'delete'>('book');
  const { totalFor } = useQuoteOf(edited(EMPTY_DRAFT, onField(field, 'tractor')));
  const { id, name } = field;

  if (task === 'rename') {
    return (
      <FieldNameSheet
        title={t('home.fields.rename')}
        suggestion={name}
        onSave={(typed) => dispatch(fieldChanged({ id, name: typed }))}
        onClose={onClose}
      />
    );
  }
  if (task === 'delete') {
    return (
      <ConfirmSheet
        visible
        danger
        title={t('home.fields.removeAsk', { name })}
        confirmLabel={t('common.delete')}
        onConfirm={() => dispatch(fieldRemoved(id))}
        onClose={onClose}
      />
    );
  }

  const rentOf = (machineType: MachineType): string | undefined => {
    const total = totalFor(machineType);
    return total ? formatRupees(total) : undefined;
  };
  const footer = (
    <Row>
      <Button
        kind="outlined"
        grow
        label={t('home.fields.rename')}
        onPress={() => setTask('rename')}
      />
      <Button kind="danger" grow label={t('common.delete')} onPress={() => setTask('delete')} />
    </Row>
  );
  return (
    <Sheet visible title={name} footer={footer} onClose={onClose}>
      <Column>
        {MACHINE_TYPES.map((machineType) => (
          <ListRow
            key={machineType}
            leading={<MachineDrawing machineType={machineType} size={44} />}
            label={words.machine(machineType)}
            value={rentOf(machineType)}
            onPress={() => onBook(machineType)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
