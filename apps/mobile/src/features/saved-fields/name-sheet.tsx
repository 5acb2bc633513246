import { countCharacters, LIMITS } from '@farm/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Button, Sheet, TextField } from '@/ui';

interface FieldNameSheetProps {
  title: string;
  suggestion: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function FieldNameSheet({ suggestion, onSave, ...sheet }: FieldNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(suggestion);
  const length = countCharacters(name);
  const isValid = length > 0 && length <= LIMITS.nameCharacters;
  const save = (): void => {
    if (!isValid) return;
    onSave(name.trim());
    sheet.onClose();
  };
  return (
    <Sheet
      visible
      footer={<Button label={t('common.save')} disabled={!isValid} onPress={save} />}
      {...sheet}
    >
      <TextField
        label={t('home.fields.name')}
        value={name}
        maxCharacters={LIMITS.nameCharacters}
        selectTextOnFocus
        onChangeText={setName}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
