export { requestFor } from './book';
export { DistrictChoices } from './district-choices';
export { answersOf, edited, EMPTY_DRAFT, isMarked, whereIs, type Draft } from './draft';
export { draftDiscarded, draftEdited, useDraft } from './draft-slice';
export { homePlaceChosen, homePlaceSensed, selectHomePlace, useHomePlace } from './home-place';
export { PlaceSheet } from './place-sheet';
export { useBook } from './use-book';
export { useQuoteOf, type DraftPlace, type DraftQuote } from './use-draft-quote';
export { openCopy, useRebooking } from './use-rebooking';
