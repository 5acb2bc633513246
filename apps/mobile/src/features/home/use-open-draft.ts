import type { MachineType } from '@farm/shared';
import { router } from 'expo-router';
import { draftEdited, useBook } from '@/features/draft';
import { useAppDispatch } from '@/store';

/** Opens the map for a machine. While a Book is unanswered, it opens that on Quote instead. */
export function useOpenDraft(): (machineType: MachineType) => void {
  const dispatch = useAppDispatch();
  const { unanswered } = useBook();
  return (machineType) => {
    dispatch(draftEdited({ machineType }));
    router.navigate(unanswered ? '/quote' : '/mark');
  };
}
