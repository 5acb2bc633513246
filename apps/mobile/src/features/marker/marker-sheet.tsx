import { LIMITS, type LngLat } from '@farm/shared';
import { colour, radius, size, space } from '@farm/shared/tokens';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import { memo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { placeName } from '@/features/booking/place-name';
import { PlaceSheet, useQuoteOf, type DraftQuote } from '@/features/draft';
import { AvailabilityNote } from '@/features/rates';
import { useTranslation, useWords } from '@/i18n';
import { useLocated } from '@/places';
import { Button, Icon, IconDisc, Note, Text, Touchable } from '@/ui';
import { reorderCorners } from './edits';
import { Measured } from './measured';
import { GpsStep, MoveStep, NextTap, Prompt, useAccuracyText } from './steps';
import type { Editor } from './use-editor';
import type { Standing } from './use-standing';

const MARKS_NEEDED = { acre: LIMITS.minCorners, km: 2, hour: 1 } as const;

/** Why a good shape still cannot be booked. Near a border, the other district may have a rate. */
function obstacleOf({ pricing: { status }, place }: DraftQuote): 'no_service' | 'no_rate' | null {
  if (status === 'no_service') return status;
  return status === 'no_rate' && !place?.mustAskRegion ? status : null;
}

function BeforeMarking(props: { editor: Editor; middle: LngLat; doubt: string | null }): ReactNode {
  const { editor, middle, doubt } = props;
  const place = useLocated(middle).located?.place;
  return (
    <>
      <NextTap
        editor={editor}
        detail={doubt ?? (place && placeName({ village: place.name, region: place.region }))}
      />
      <AvailabilityNote machineType={editor.draft.machineType} at={middle} />
    </>
  );
}

function Fault({ editor, quote }: { editor: Editor; quote: DraftQuote }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  if (!quote.problem) return null;
  const { draft, change } = editor;
  const fixed = quote.problem.code === 'field_crosses_itself' ? reorderCorners(draft) : draft;
  const fix = { label: t('marker.fixOrder'), onPress: () => change(fixed) };
  return (
    <Note tone="danger" action={fixed === draft ? undefined : fix}>
      {words.problem(quote.problem)}
    </Note>
  );
}

const PlaceButton = memo(function PlaceButton({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable
        label={`${name}. ${t('quote.editPlace')}`}
        style={styles.place}
        onPress={() => setOpen(true)}
      >
        <Icon icon={MapPin} tone="green" />
        <Text variant="label" numberOfLines={2} grow>
          {name}
        </Text>
        <Icon icon={Pencil} tone="muted" />
      </Touchable>
      <PlaceSheet visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
});

function PlaceRow({ quote }: { quote: DraftQuote }): ReactNode {
  const { t } = useTranslation();
  const obstacle = obstacleOf(quote);
  if (obstacle) return <Note tone="danger">{t(`refusals.${obstacle}`)}</Note>;
  return quote.place ? (
    <PlaceButton name={placeName(quote.place)} />
  ) : (
    <View style={styles.place} />
  );
}

interface MarkerSheetProps {
  editor: Editor;
  standing: Standing;
  /** The place on show, or null while the map is too far out to mark anything. */
  middle: LngLat | null;
  /** The village on show, if the list knows only roughly where it is. */
  roughVillage: string | null;
  onSearch: () => void;
}

export function MarkerSheet(props: MarkerSheetProps): ReactNode {
  const { editor, standing, middle, roughVillage, onSearch } = props;
  const { t } = useTranslation();
  const quote = useQuoteOf(editor.draft);
  const accuracy = useAccuracyText(standing);
  const { measure, place, pricing } = quote;
  const { places, unit, selected } = editor;
  // Near a border, the total waits for Quote to ask which district the field is in.
  const total = place?.mustAskRegion ? undefined : pricing.price?.total;
  const isLost = !middle && places.length === 0;
  const doubt = roughVillage && t('marker.roughly', { village: roughVillage });

  if (standing.waiting) return <GpsStep standing={standing} />;

  const content = (): ReactNode => {
    if (selected !== null) return <MoveStep editor={editor} />;
    if (isLost) {
      const text = t(doubt ? 'marker.tapNearField' : 'marker.findVillage');
      return <Prompt picture={<IconDisc icon={MapPin} />} text={text} detail={doubt} />;
    }
    if (middle && places.length === 0) return <BeforeMarking {...{ editor, middle, doubt }} />;
    const isEnough = places.length >= MARKS_NEEDED[unit];
    if (isEnough && !measure) return <Fault editor={editor} quote={quote} />;
    return (
      <>
        {measure ? (
          <Measured editor={editor} measure={measure} region={place?.region} />
        ) : (
          <NextTap editor={editor} detail={doubt ?? accuracy} />
        )}
        <PlaceRow quote={quote} />
      </>
    );
  };

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>{content()}</ScrollView>
      {isLost && !doubt ? (
        <Button icon={Search} label={t('common.search')} onPress={onSearch} />
      ) : (
        <Button
          testID="marker-next"
          label={total ? t('marker.nextWithTotal', { total }) : t('common.next')}
          disabled={!measure || obstacleOf(quote) !== null}
          onPress={() => router.navigate('/quote')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm },
  place: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    backgroundColor: colour.sunken,
  },
});
