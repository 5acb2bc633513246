import { router } from 'expo-router';
import { draftEdited, useBook, type Draft } from '@/features/draft';
import { useAppDispatch } from '@/store';

/** Edits the draft and opens it. While a Book is unanswered, it opens that on Quote instead. */
export function useOpenDraft(): (edit: Partial<Draft>, screen: '/mark' | '/quote') => void {
  const dispatch = useAppDispatch();
  const { unanswered } = useBook();
  return (edit, screen) => {
    dispatch(draftEdited(edit));
    router.navigate(unanswered ? '/quote' : screen);
  };
}
