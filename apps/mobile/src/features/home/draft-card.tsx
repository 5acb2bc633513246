import { radius, space, colour } from '@farm/shared/tokens';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { draftReplaced, EMPTY_DRAFT, useBook, useDraft, useQuoteOf } from '@/features/draft';
import { useTranslation, useWords } from '@/i18n';
import { useAppDispatch } from '@/store';
import { Column, ConfirmSheet, IconButton, Note, Row, Text, Touchable } from '@/ui';
import { MachineDrawing } from '@/ui/machines/machine-drawing';

/** The way back into a booking that was left half made, or sent and never answered. */
export function DraftCard(): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const dispatch = useAppDispatch();
  const draft = useDraft();
  const { measure } = useQuoteOf(draft);
  const { unanswered } = useBook();
  const [isAsking, setAsking] = useState(false);

  if (unanswered) {
    const action = { label: t('common.continue'), onPress: () => router.navigate('/quote') };
    return <Note tone="danger" title={t('quote.unanswered.title')} action={action} />;
  }
  if (draft.corners.length === 0 && !draft.pickup) return null;

  const machine = words.machine(draft.machineType);
  return (
    <Row gap="xs" style={styles.card}>
      <Touchable
        style={styles.resume}
        onPress={() => router.navigate(measure ? '/quote' : '/mark')}
      >
        <MachineDrawing machineType={draft.machineType} size={48} />
        <Column grow>
          <Text variant="strong">{t('home.resume')}</Text>
          <Text variant="small" tone="muted">
            {measure ? `${machine} · ${words.quantity(measure.quantity, measure.unit)}` : machine}
          </Text>
        </Column>
      </Touchable>
      <IconButton icon={X} label={t('home.discard')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        danger
        visible={isAsking}
        title={t('home.discardAsk')}
        confirmLabel={t('home.discard')}
        onConfirm={() => {
          setAsking(false);
          dispatch(draftReplaced(EMPTY_DRAFT));
        }}
        onClose={() => setAsking(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, borderRadius: radius.card, backgroundColor: colour.sunken },
  resume: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
