import type { Place } from '@farm/places';
import { centreOf, type LngLat, type Unit } from '@farm/shared';
import { cardShadow, colour, radius, space } from '@farm/shared/tokens';
import { useIsFocused } from 'expo-router';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { draftEdited, homePlaceChosen, useHomePlace } from '@/features/draft';
import { onField, type SavedField } from '@/features/saved-fields';
import { VillageSearch } from '@/features/village-search';
import { askLocationPermission } from '@/platform/location';
import { useAppDispatch } from '@/store';
import { Column, pageWidth } from '@/ui';
import { pixelsBetween, type MapHandle, type Viewport } from '@/ui/map';
import { cleared, placesOf } from './edits';
import { CONTROL_STRIP, EditControls, TopControls } from './map-controls';
import { MarkerMap } from './marker-map';
import { MarkerSheet } from './marker-sheet';
import { NoLocationSheet } from './no-location-sheet';
import { useEditor } from './use-editor';
import { useFocus } from './use-focus';
import { useHandler } from './use-handler';
import { useStanding } from './use-standing';

/** Further out than this, a finger covers too much land, so a tap zooms in and marks nothing. */
const MARKING_ZOOM: Record<Unit, number> = { acre: 14, hour: 14, km: 7 };
const TAP_ZOOM_LEVELS = 3;

/** Until the sheet has been measured. */
const USUAL_SHEET_HEIGHT = 192;
const SCALE_STRIP = 28;

/** On a wider screen the scale bar and credits fit beside the sheet. */
const DESK_WIDTH = 960;

export function MarkerScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const home = useHomePlace();
  const editor = useEditor();
  const { unit, places, draft } = editor;
  const { focus, fix, isLocating, show, showVillage, roughVillage, locate } = useFocus(
    unit,
    places,
  );
  const map = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [sheetHeight, setSheetHeight] = useState(USUAL_SHEET_HEIGHT);
  const [open, setOpen] = useState<'search' | 'noLocation' | null>(null);

  const standing = useStanding(useIsFocused(), (at) => show(placesOf(unit, editor.place(at))));

  const safe = useSafeAreaInsets();
  const insets = {
    top: safe.top + CONTROL_STRIP,
    right: space.xl,
    bottom: sheetHeight + SCALE_STRIP + CONTROL_STRIP - space.sm,
    left: space.xl,
  };
  const view = useMemo(
    () => viewport ?? { centre: centreOf(focus.places), zoom: focus.zoom },
    [viewport, focus],
  );
  const middle = view.zoom >= MARKING_ZOOM[unit] ? view.centre : null;

  const onPress = useHandler((at: LngLat) => {
    const zoom = map.current?.look().zoom ?? focus.zoom;
    if (zoom < MARKING_ZOOM[unit]) {
      show([at], zoom + TAP_ZOOM_LEVELS);
      return;
    }
    standing.cancel();
    const placed = placesOf(unit, editor.place(at));
    // The other end of a trip may be in a village that was left behind.
    const isOff = (pin: LngLat): boolean => pixelsBetween(pin, at, zoom) > (viewport?.width ?? 0);
    if (unit === 'km' && placed.some(isOff)) show(placed, zoom);
  });
  const onZoom = useHandler((levels: number) => {
    const camera = map.current?.look();
    if (camera) show([camera.centre], camera.zoom + levels);
  });
  const onStand = useHandler(async () => {
    if ((await askLocationPermission()) === 'granted') standing.start();
    else setOpen('noLocation');
  });
  const onLocate = useHandler(async () => {
    if (!(await locate())) setOpen('noLocation');
  });
  const onUndo = useHandler(() => editor.undo?.());
  const onClear = useHandler(() => editor.change(cleared(unit, draft)));
  const onSearch = useHandler(() => setOpen('search'));
  const onClose = useHandler(() => setOpen(null));
  const onVillage = (place: Place): void => {
    setOpen(null);
    showVillage(place);
    if (!home) dispatch(homePlaceChosen(place));
  };
  const onSavedField = (field: SavedField): void => {
    const edit = onField(field, draft.machineType);
    editor.change({ ...draft, ...edit });
    dispatch(draftEdited(edit));
    show(field.corners);
  };

  const [top, foot] = [
    { paddingTop: safe.top + space.sm },
    { paddingBottom: safe.bottom + space.md },
  ];
  return (
    <View role="main" style={styles.screen}>
      <MarkerMap
        ref={map}
        editor={editor}
        here={(standing.fix ?? fix)?.position}
        focus={focus}
        insets={insets}
        footer={(viewport?.width ?? 0) > DESK_WIDTH ? 0 : sheetHeight}
        onPress={onPress}
        onRest={setViewport}
      />
      <View style={[styles.controls, top]}>
        <TopControls
          isLocating={isLocating}
          onSearch={onSearch}
          onLocate={onLocate}
          onZoom={onZoom}
          onField={places.length === 0 ? onSavedField : undefined}
        />
        <EditControls
          onUndo={editor.undo && onUndo}
          onClear={places.length > 0 ? onClear : null}
          onStand={onStand}
        />
      </View>
      <Column
        gap="sm"
        style={[pageWidth.narrow, styles.sheet, foot]}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 && setSheetHeight(layout.height)
        }
      >
        <MarkerSheet
          editor={editor}
          standing={standing}
          middle={middle}
          roughVillage={view.zoom < MARKING_ZOOM.acre ? roughVillage : null}
          onSearch={onSearch}
        />
      </Column>
      <VillageSearch
        visible={open === 'search'}
        near={middle ?? home?.at ?? null}
        onPick={onVillage}
        onClose={onClose}
      />
      <NoLocationSheet visible={open === 'noLocation'} onSearch={onSearch} onClose={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colour.mint },
  controls: {
    flex: 1,
    justifyContent: 'space-between',
    paddingBottom: SCALE_STRIP,
    pointerEvents: 'box-none',
  },
  sheet: {
    maxHeight: '50%',
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colour.page,
    boxShadow: cardShadow,
  },
});
