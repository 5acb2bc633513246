import { inLocalUnit, outlineOf, type Measure } from '@farm/shared';
import { space } from '@farm/shared/tokens';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { placeName } from '@/features/booking/place-name';
import { PlaceSheet, type Draft, type DraftPlace } from '@/features/draft';
import { useTranslation, useWords } from '@/i18n';
import { Card, Column, Divider, Icon, IconDisc, Row, Text, Touchable } from '@/ui';
import { FieldOutline } from '@/ui/field-outline';
import { MachineDrawing } from '@/ui/machines/machine-drawing';

interface WorkCardProps {
  draft: Draft;
  measure: Measure;
  place: DraftPlace | null;
  /** A Book is on its way or unanswered, so nothing here can change. */
  isHeld: boolean;
}

export function WorkCard({ draft, measure, place, isHeld }: WorkCardProps): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const [isEditing, setEditing] = useState(false);
  const local = measure.unit === 'acre' && place && inLocalUnit(measure.quantity, place.region);
  const inLocal = local && t(`marker.${local.unit}`, { amount: local.amount });
  const detail = measure.unit === 'km' ? t('marker.straightLine') : inLocal;
  const note = draft.note.trim();
  return (
    <Card sunken style={styles.card}>
      <Row>
        <MachineDrawing machineType={draft.machineType} size={64} />
        <Column grow>
          <Text variant="strong">{words.machine(draft.machineType)}</Text>
          <Text variant="small">{words.quantity(measure.quantity, measure.unit)}</Text>
          {detail ? (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          ) : null}
        </Column>
        <Touchable
          label={t('quote.changeMarks')}
          disabled={isHeld}
          onPress={() => router.dismissTo('/mark')}
        >
          {measure.unit === 'acre' ? (
            <FieldOutline outline={outlineOf(draft.corners)} size={56} />
          ) : (
            <IconDisc icon={MapIcon} />
          )}
        </Touchable>
      </Row>
      {place && (
        <Column>
          <Divider />
          <Touchable
            accessibilityHint={t('quote.editPlace')}
            disabled={isHeld}
            style={styles.place}
            onPress={() => setEditing(true)}
          >
            <Icon icon={MapPin} tone="green" />
            <Column grow>
              <Text>{place.mustAskRegion ? place.village : placeName(place)}</Text>
              {note ? (
                <Text variant="small" tone="muted" numberOfLines={2}>
                  {note}
                </Text>
              ) : null}
            </Column>
            {!isHeld && <Icon icon={Pencil} size={18} tone="green" />}
          </Touchable>
          <PlaceSheet visible={isEditing} onClose={() => setEditing(false)} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: 0 },
  place: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
});
