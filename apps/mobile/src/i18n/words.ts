import {
  SLOT_LENGTH,
  formatQuantity,
  indianDaysFrom,
  indianTime,
  isForNow,
  type BookingStatus,
  type MachineType,
  type Problem,
  type Unit,
} from '@farm/shared';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { asFailure } from '@/api/failure';
import { i18n } from './i18n';

/** Values put into words. Instants are epoch milliseconds, and are told in India's time. */
interface Words {
  machine(type: MachineType): string;
  status(status: BookingStatus): string;
  /** By the first part of a region, such as `tamil-nadu`. */
  state(key: string): string;
  /** "2.04 acres" */
  quantity(quantity: number, unit: Unit): string;
  /** "₹1,300 per acre" */
  rate(rupees: number, unit: Unit): string;
  /** "Today", "Tomorrow" or "Fri 8 Jan" */
  day(instant: number, now: number): string;
  /** "8 Jan 2027" */
  date(instant: number): string;
  /** "9:05 am" */
  time(instant: number): string;
  dateTime(instant: number): string;
  /** "9 am – 12 pm" */
  slot(startsAt: number): string;
  /** "Tomorrow, 9 am – 12 pm", or the day and time of a booking that was made for now. */
  when(booking: { scheduledFor: string; createdAt: string }, now: number): string;
  /** "2 h 15 min" */
  duration(minutes: number): string;
  problem(problem: Problem): string;
  /** Why a call failed, from a hook's `error` or what `unwrap()` threw. */
  failure(error: unknown): string;
}

/** Indian languages name the part of the day, where English has only am and pm. */
function partOfDay(hour: number): 'night' | 'morning' | 'afternoon' | 'evening' | 'lateEvening' {
  if (hour < 4) return 'night';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'lateEvening';
}

function wordsIn(t: TFunction): Words {
  const calendar = (instant: number): Record<string, unknown> => {
    const { year, month, day, weekday } = indianTime(instant);
    return {
      year,
      day,
      month: t('common.months').split(',')[month],
      weekday: t('common.weekdays').split(',')[weekday],
    };
  };

  const time = (instant: number): string => {
    const { hour, minute } = indianTime(instant);
    const minutes = minute === 0 ? '' : `:${String(minute).padStart(2, '0')}`;
    return t(`common.time.${partOfDay(hour)}`, { time: `${hour % 12 || 12}${minutes}` });
  };

  const date = (instant: number): string => t('common.date', calendar(instant));

  const day = (instant: number, now: number): string => {
    const ahead = indianDaysFrom(now, instant);
    if (ahead === 0) return t('common.today');
    return ahead === 1 ? t('common.tomorrow') : t('common.day', calendar(instant));
  };

  const slot = (startsAt: number): string =>
    t('common.slot', { from: time(startsAt), to: time(startsAt + SLOT_LENGTH) });

  return {
    time,
    date,
    day,
    slot,
    machine: (type) => t(`machines.${type}`),
    status: (status) => t(`common.status.${status}`),
    state: (key) => {
      const names: Record<string, string> = t('villages.states', { returnObjects: true });
      return names[key] ?? key;
    },
    quantity: (quantity, unit) =>
      t(`common.quantity.${unit}`, { count: quantity, amount: formatQuantity(quantity, unit) }),
    rate: (rate, unit) => t(`common.rate.${unit}`, { rate }),
    dateTime: (instant) => t('common.dayAndTime', { day: date(instant), time: time(instant) }),
    when: (booking, now) => {
      const startsAt = Date.parse(booking.scheduledFor);
      const hours = isForNow(booking) ? time(startsAt) : slot(startsAt);
      return t('common.dayAndTime', { day: day(startsAt, now), time: hours });
    },
    duration: (length) => {
      const hours = Math.floor(Math.round(length) / 60);
      const minutes = Math.round(length) % 60;
      if (hours === 0) return t('common.minutes', { minutes });
      if (minutes === 0) return t('common.quantity.hour', { count: hours, amount: hours });
      return t('common.hoursAndMinutes', { hours, minutes });
    },
    problem: ({ code, params }) => t(`refusals.${code}`, { replace: params }),
    failure: (error) => {
      const failure = asFailure(error);
      return failure.kind === 'refusal' ? failure.message : t(`common.failure.${failure.kind}`);
    },
  };
}

/** For code outside React. It follows the current language. */
export const words = wordsIn(i18n.t);

export function useWords(): Words {
  const { t } = useTranslation();
  return useMemo(() => wordsIn(t), [t]);
}
