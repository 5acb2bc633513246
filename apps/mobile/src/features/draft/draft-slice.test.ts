import { personLeft, store } from '@/store';
import { cornersOf } from '../../../test/drafts';
import { EMPTY_DRAFT } from './draft';
import {
  attemptBooked,
  draftCopied,
  draftDiscarded,
  draftEdited,
  selectDraft,
} from './draft-slice';

const mark = (acres) => draftEdited({ corners: cornersOf(acres) });
const copy = (acres) => draftCopied({ ...EMPTY_DRAFT, corners: cornersOf(acres) });
const later = draftEdited({ scheduledFor: 1 });

test.each([
  ['own marks outlast two copies', [mark(1), copy(2), copy(3), attemptBooked()], cornersOf(1)],
  ['own marks outlast a discarded copy', [mark(1), copy(2), draftDiscarded()], cornersOf(1)],
  ['a copy marked afresh is kept', [copy(1), mark(2), copy(3), attemptBooked()], cornersOf(2)],
  ['a copy that was only looked at is not', [copy(1), later, copy(2), attemptBooked()], []],
  ['marks that the copy booked are not', [mark(1), copy(1), attemptBooked()], []],
])('%s', (_, actions, corners) => {
  for (const action of [personLeft(), ...actions]) store.dispatch(action);
  expect(selectDraft(store.getState()).corners).toEqual(corners);
});
