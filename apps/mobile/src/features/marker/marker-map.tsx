import type { LngLat } from '@farm/shared';
import { memo, useDeferredValue, useMemo, type ReactNode } from 'react';
import { VillageMap } from '@/features/map/village-map';
import { HereDot, type MapCanvasProps } from '@/ui/map';
import { DrawnMarks } from './drawn-marks';
import { placesOf } from './edits';
import { crossedSides } from './sides';
import type { Editor } from './use-editor';

interface MarkerMapProps extends Omit<MapCanvasProps, 'token' | 'shapes' | 'children'> {
  editor: Editor;
  /** Where the phone is. */
  here: LngLat | undefined;
}

const Drawn = memo(function Drawn({ editor, here, ...map }: MarkerMapProps): ReactNode {
  const { unit } = editor;
  const { corners, pickup, drop } = editor.draft;
  const shapes = useMemo(() => {
    if (unit === 'acre') return { field: corners, faults: crossedSides(corners) };
    return { dashed: placesOf(unit, { corners, pickup, drop }) };
  }, [unit, corners, pickup, drop]);

  return (
    <VillageMap {...map} shapes={shapes}>
      {here && <HereDot position={here} />}
      <DrawnMarks editor={editor} isCrossed={Boolean(shapes.faults?.length)} />
    </VillageMap>
  );
});

/**
 * After a tap the total is painted first and the map follows, so `onPress` must be a stable handler
 * that sees the latest marks. A pin in hand keeps up with the finger.
 */
export function MarkerMap(props: MarkerMapProps): ReactNode {
  const deferred = useDeferredValue(props);
  return <Drawn {...(props.editor.held === null ? deferred : props)} />;
}
