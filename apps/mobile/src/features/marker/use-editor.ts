import { LIMITS, problem, unitOf, type LngLat, type Unit } from '@farm/shared';
import { useMemo, useState } from 'react';
import { draftEdited, useDraft, type Draft } from '@/features/draft';
import { i18n, words } from '@/i18n';
import { useAppDispatch } from '@/store';
import { toast } from '@/ui';
import { placesOf, put, targetOf, type Handle, type Marks } from './edits';
import { useHandler } from './use-handler';

export interface Editor {
  /** With a pin that is being dragged at the place it has reached. */
  draft: Draft;
  unit: Unit;
  places: LngLat[];
  selected: Handle | null;
  /** The handle that is being dragged, or else the selected one. */
  held: Handle | null;
  /** What the next place given will move. Null means that it adds a corner. */
  target: Handle | null;
  select: (handle: Handle | null) => void;
  /** Makes one change that can be undone. */
  change: (marks: Marks) => void;
  place: (at: LngLat) => Marks;
  drag: (handle: Handle, to: LngLat, dropped: boolean) => void;
  undo: (() => void) | null;
}

function marksOf({ corners, pickup, drop }: Marks): Marks {
  return { corners, pickup, drop };
}

/** Edits go straight into the saved draft. The history and the selection last only for this visit. */
export function useEditor(): Editor {
  const dispatch = useAppDispatch();
  const saved = useDraft();
  const [history, setHistory] = useState<Marks[]>([]);
  const [selected, select] = useState<Handle | null>(null);
  const [dragged, setDragged] = useState<{ handle: Handle; marks: Marks } | null>(null);

  const draft = useMemo(() => ({ ...saved, ...dragged?.marks }), [saved, dragged]);
  const unit = unitOf(draft.machineType);
  const target = targetOf(unit, draft, selected);

  const show = (marks: Marks, past: Marks[]): void => {
    dispatch(draftEdited(marksOf(marks)));
    setHistory(past);
    select(null);
  };
  const change = (marks: Marks): void => {
    if (marks !== draft) show(marks, [...history, marksOf(saved)]);
    else if (draft.corners.length < LIMITS.maxCorners) toast.info(i18n.t('marker.cornerRefused'));
    else toast.info(words.problem(problem('too_many_corners', { max: LIMITS.maxCorners })));
  };
  const drag = useHandler((handle: Handle, to: LngLat, dropped: boolean) => {
    const marks = marksOf(put(saved, handle, to));
    setDragged(dropped ? null : { handle, marks });
    if (dropped) change(marks);
  });
  const previous = history.at(-1);

  return {
    draft,
    unit,
    places: placesOf(unit, draft),
    selected,
    held: dragged?.handle ?? selected,
    target,
    select,
    change,
    place: (at) => {
      const marks = put(draft, target, at);
      change(marks);
      return marks;
    },
    drag,
    undo: previous ? () => show(previous, history.slice(0, -1)) : null,
  };
}
