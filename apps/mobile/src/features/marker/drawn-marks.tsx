import { formatWhole, type LngLat } from '@farm/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ComponentProps, type ReactNode } from 'react';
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

interface MarkProps extends Pick<Editor, 'select' | 'drag'> {
  handle: Handle;
  position: LngLat;
  selected: boolean;
  /** A JCB's only pin, which needs no letter. */
  isAlone?: boolean;
}

const Mark = memo(function Mark({ handle, isAlone, select, drag, ...pin }: MarkProps): ReactNode {
  const { t } = useTranslation();
  const face = (): Pick<ComponentProps<typeof PinButton>, 'sign' | 'tone' | 'label'> => {
    if (typeof handle === 'number') {
      return { sign: String(handle + 1), label: t('marker.corner', { number: handle + 1 }) };
    }
    if (isAlone) return { sign: MapPin, label: t('marker.site') };
    return { ...(handle === 'drop' ? DROP_BADGE : PICKUP_BADGE), label: t(`marker.${handle}`) };
  };
  return (
    <PinButton
      {...pin}
      {...face()}
      large={typeof handle === 'string'}
      onPress={() => select(pin.selected ? null : handle)}
      onDrag={(to, dropped) => drag(handle, to, dropped)}
    />
  );
});

function gripOn(handle: Handle, { selected, select, drag }: Editor): Omit<MarkProps, 'position'> {
  return { handle, selected: selected === handle, select, drag };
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
          <Mark key={index} position={position} {...gripOn(index, editor)} />
        ))}
    </>
  );
}

/** The corners or pins on the map. Each can be dragged, or tapped and then given a new place. */
export function DrawnMarks({ editor, isCrossed }: DrawnMarksProps): ReactNode {
  const { pickup, drop } = editor.draft;
  if (editor.unit === 'acre') return <Corners editor={editor} isCrossed={isCrossed} />;
  const isAlone = editor.unit === 'hour';
  return (
    <>
      {pickup && <Mark position={pickup} isAlone={isAlone} {...gripOn('pickup', editor)} />}
      {drop && !isAlone && <Mark position={drop} {...gripOn('drop', editor)} />}
    </>
  );
}
