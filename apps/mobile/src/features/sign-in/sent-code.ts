import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useRequestCodeMutation } from '@/features/session';
import { registerSlice, useAppDispatch } from '@/store';

interface SentCode {
  phone: string;
  /** By the phone's clock, since only the time that has passed matters. */
  sentAt: number;
}

const slice = createSlice({
  name: 'sentCode',
  initialState: null as SentCode | null,
  reducers: { codeSent: (_, { payload }: PayloadAction<SentCode>) => payload },
});

/** Kept here and not in the route, so that the number never enters a browser's history. */
export const selectSentCode = registerSlice(slice);

interface CodeSender {
  /** Resolves to whether the code was sent. */
  send: (phone: string) => Promise<boolean>;
  isSending: boolean;
  error: unknown;
}

export function useCodeSender(): CodeSender {
  const [requestCode, { isLoading, error }] = useRequestCodeMutation();
  const dispatch = useAppDispatch();
  const send = async (phone: string): Promise<boolean> => {
    const reply = await requestCode({ phone });
    if (!reply.error) dispatch(slice.actions.codeSent({ phone, sentAt: Date.now() }));
    return !reply.error;
  };
  return { send, isSending: isLoading, error };
}
