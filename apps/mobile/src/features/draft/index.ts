export { requestFor } from './book';
export { answersOf, edited, EMPTY_DRAFT, whereIs, type Draft } from './draft';
export { draftEdited, draftReplaced, useDraft } from './draft-slice';
export { homePlaceChosen, homePlaceSensed, selectHomePlace, useHomePlace } from './home-place';
export { pricingIn } from './pricing';
export { useBook, useBookSettling } from './use-book';
export { useDraftQuote, useQuoteOf, type DraftPlace, type DraftQuote } from './use-draft-quote';
export { useRebooking } from './use-rebooking';
