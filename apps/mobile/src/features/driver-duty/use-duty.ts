import { useEffect } from 'react';
import { useServerNow } from '@/api';
import { useRequestFeed } from '@/features/driver-requests';
import { keepReplaying } from '@/features/job-queue';
import { useAppSelector } from '@/store';
import { selectIsOnline } from './online';
import { selectFollowedJobId } from './ping';
import { keepReporting } from './reporting';

/** What a driver's phone does whatever the screen: requests, unsent steps and the position. */
export function useDuty(): void {
  const now = useServerNow();
  const isOnline = useAppSelector(selectIsOnline);
  const isFollowed = useAppSelector((state) => selectFollowedJobId(state, now) !== undefined);
  const mustReport = isOnline || isFollowed;
  useRequestFeed(isOnline);
  useEffect(() => keepReplaying(), []);
  useEffect(() => (mustReport ? keepReporting() : undefined), [mustReport]);
}
