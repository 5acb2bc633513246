import { useEffect, type ReactNode } from 'react';
import { refreshUser, useChangeMeMutation, useGetMeQuery } from '@/features/session';
import { useLanguage } from '@/i18n';
import { openSocket } from '@/realtime';
import { useAppDispatch } from '@/store';

/** Keeps the person as the server has them, and the server's idea of their language as ours. */
function useAccountSync(): void {
  const { data: me, fulfilledTimeStamp } = useGetMeQuery();
  const [changeMe] = useChangeMeMutation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const known = me?.language;
  useEffect(() => {
    if (!known || known === language) return;
    void changeMe({ language }).then(({ data }) => data && dispatch(refreshUser()));
  }, [known, language, fulfilledTimeStamp, changeMe, dispatch]);
}

/** What runs for as long as someone is signed in, whatever the screen. */
export function SignedInServices(): ReactNode {
  const dispatch = useAppDispatch();
  useEffect(() => openSocket(() => void dispatch(refreshUser())), [dispatch]);
  useAccountSync();
  return null;
}

/** What runs for as long as that person is a driver. */
export function DriverServices(): ReactNode {
  return null;
}
