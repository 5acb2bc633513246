import { formatWhole, type LngLat } from '@farm/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import {
  DROP_BADGE,
  MapLabel,
  PICKUP_BADGE,
  PinButton,
  pixelsBetween,
  spacedOut,
  useViewport,
} from '@/ui/map';
import { splitSide, type Handle } from './edits';
import { fieldSides } from './sides';
import type { Editor } from './use-editor';

interface Grip {
  selected: boolean;
  onPress: () => void;
  onDrag: (to: LngLat, dropped: boolean) => void;
}

function gripOn(handle: Handle, { selected, select, drag }: Editor): Grip {
  return {
    selected: selected === handle,
    onPress: () => select(selected === handle ? null : handle),
    onDrag: (to, dropped) => drag(handle, to, dropped),
  };
}

/** A shorter side has no room between its corners for a length or a button. */
const ROOMY_SIDE_PIXELS = 76;

interface DrawnMarksProps {
  editor: Editor;
  /** Lengths are then left out, since one could hide the very spot where the edges cross. */
  isCrossed: boolean;
}

function Corners({ editor, isCrossed }: DrawnMarksProps): ReactNode {
  const { t } = useTranslation();
  const viewport = useViewport();
  const { draft, selected } = editor;
  const corners = draft.corners.map((position, index) => ({ position, index }));
  // Of corners that overlap, the one in hand stays, and then the newest.
  const inHand = corners.filter(({ index }) => index === editor.held);
  const shown = spacedOut([...inHand, ...[...corners].reverse()], viewport, [14, 14]);
  const sides = fieldSides(isCrossed ? [] : draft.corners)
    .filter(({ ends }) => pixelsBetween(...ends, viewport.zoom) >= ROOMY_SIDE_PIXELS)
    .map((side) => ({ ...side, position: side.middle }));

  return (
    <>
      {spacedOut(sides, viewport, [48, 20]).map(({ index, position, metres }) =>
        selected === index || selected === (index + 1) % corners.length ? (
          <PinButton
            key={index}
            position={position}
            sign={Plus}
            tone="white"
            label={t('marker.insertCorner')}
            onPress={() => {
              editor.change(splitSide(draft, index));
              editor.select(index + 1);
            }}
          />
        ) : (
          <MapLabel
            key={index}
            position={position}
            text={t('marker.metres', { amount: formatWhole(Math.round(metres)) })}
          />
        ),
      )}
      {shown
        .sort((a, b) => a.index - b.index)
        .map(({ position, index }) => (
          <PinButton
            key={index}
            position={position}
            sign={String(index + 1)}
            label={t('marker.corner', { number: index + 1 })}
            {...gripOn(index, editor)}
          />
        ))}
    </>
  );
}

/** The corners or pins on the map. Each can be dragged, or tapped and then given a new place. */
export function DrawnMarks({ editor, isCrossed }: DrawnMarksProps): ReactNode {
  const { t } = useTranslation();
  const { unit, draft } = editor;
  if (unit === 'acre') return <Corners editor={editor} isCrossed={isCrossed} />;
  const first =
    unit === 'km'
      ? { ...PICKUP_BADGE, label: t('marker.pickup') }
      : { sign: MapPin, label: t('marker.site') };
  return (
    <>
      {draft.pickup && (
        <PinButton position={draft.pickup} large {...first} {...gripOn('pickup', editor)} />
      )}
      {unit === 'km' && draft.drop && (
        <PinButton
          position={draft.drop}
          large
          label={t('marker.drop')}
          {...DROP_BADGE}
          {...gripOn('drop', editor)}
        />
      )}
    </>
  );
}
