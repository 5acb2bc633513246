import { MINUTE } from '@farm/shared';
import { useEffect, useState } from 'react';
import { store, useAppSelector } from '@/store';
import { selectClockOffset } from './clock-slice';

/** The time by the server's clock. A phone's own is often wrong. */
export function serverNow(): number {
  return Date.now() + selectClockOffset(store.getState());
}

/** The server's time, redrawing only the calling component as it passes. */
export function useServerNow(everyMs: number = MINUTE): number {
  const offset = useAppSelector(selectClockOffset);
  const [phoneNow, setPhoneNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return phoneNow + offset;
}
