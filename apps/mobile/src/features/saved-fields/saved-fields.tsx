import { measureSite, outlineOf, toPolygon, type MachineType } from '@farm/shared';
import { space } from '@farm/shared/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation, useWords } from '@/i18n';
import { Card, Column, Text } from '@/ui';
import { FieldOutline } from '@/ui/field-outline';
import { ScrollRow } from '@/ui/scroll-row';
import { FieldSheet } from './field-sheet';
import { useSavedFields, type SavedField } from './fields-slice';

function FieldCard({ field, onPress }: { field: SavedField; onPress: () => void }): ReactNode {
  const words = useWords();
  const { measure } = measureSite('tractor', { fieldPolygon: toPolygon(field.corners) });
  const area = measure && words.quantity(measure.quantity, measure.unit);
  return (
    <Card sunken label={`${field.name}, ${area}`} style={styles.card} onPress={onPress}>
      <FieldOutline outline={outlineOf(field.corners)} size={48} />
      <Column style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {field.name}
        </Text>
        <Text variant="small" tone="muted">
          {area}
        </Text>
      </Column>
    </Card>
  );
}

interface SavedFieldsProps {
  onBook: (field: SavedField, machineType: MachineType) => void;
}

export function SavedFields({ onBook }: SavedFieldsProps): ReactNode {
  const { t } = useTranslation();
  const fields = useSavedFields();
  const [openId, setOpenId] = useState<string | null>(null);
  const open = fields.find(({ id }) => id === openId);
  if (fields.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="cardTitle" heading>
        {t('home.fields.title')}
      </Text>
      <ScrollRow>
        {fields.map((field) => (
          <FieldCard key={field.id} field={field} onPress={() => setOpenId(field.id)} />
        ))}
      </ScrollRow>
      {open && (
        <FieldSheet
          field={open}
          onBook={(machineType) => {
            setOpenId(null);
            onBook(open, machineType);
          }}
          onClose={() => setOpenId(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingRight: space.lg,
  },
  words: { flexShrink: 1 },
});
