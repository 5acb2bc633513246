import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { estimateMinutes } from './machines';
import { bookableDays, isBookableSlot, spansOverlap, workSpan } from './slots';
import { indianTime, MINUTE } from './time';

const ist = (text) => Date.parse(`2027-01-${text}+05:30`);

afterEach(() => vi.unstubAllEnvs());

describe.each(['Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'slots on a device in %s',
  (zone) => {
    it('turn over at midnight in India', () => {
      vi.stubEnv('TZ', zone);
      const [before, after] = [bookableDays(ist('06T23:59:59')), bookableDays(ist('07T00:00:00'))];
      expect(before[0]).toEqual({ startsAt: ist('06T00:00'), slots: [] });
      expect(before.at(-1).slots.at(-1)).toBe(ist('13T18:00'));
      expect(after[0].slots.map((slot) => indianTime(slot).hour)).toEqual([6, 9, 12, 15, 18]);
      expect(after.at(-1).slots.at(-1)).toBe(ist('14T18:00'));
      expect(indianTime(ist('07T00:00'))).toMatchObject({ day: 7, weekday: 4, hour: 0 });
    });
  },
);

describe('a slot', () => {
  it('can be booked until it ends, and only by its start', () => {
    expect(isBookableSlot(ist('06T09:00'), ist('06T11:59'))).toBe(true);
    expect(isBookableSlot(ist('06T09:00'), ist('06T12:00'))).toBe(false);
    expect(isBookableSlot(ist('06T13:00'), ist('06T12:00'))).toBe(false);
    expect(isBookableSlot(ist('14T06:00'), ist('06T12:00'))).toBe(false);
  });
});

describe("a job's span", () => {
  it('spills into the next working days', () => {
    expect(workSpan(ist('07T18:00'), estimateMinutes('plough', 10), ist('06T10:00')).endsAt).toBe(
      ist('09T08:00'),
    );
  });

  it('starts when a running slot is accepted, and finishes a short job that night', () => {
    expect(workSpan(ist('06T18:00'), 120, ist('06T20:00'))).toEqual({
      startsAt: ist('06T20:00'),
      endsAt: ist('06T22:00'),
    });
  });

  it('holds all the work, grows with it, and leaves the next minute free', () => {
    fc.assert(
      fc.property(fc.nat(2880), fc.integer({ min: 15, max: 6000 }), (offset, minutes) => {
        const start = ist('06T00:00') + offset * MINUTE;
        const span = workSpan(start, minutes, start);
        expect(span.endsAt - span.startsAt).toBeGreaterThanOrEqual(minutes * MINUTE);
        expect(workSpan(start, minutes + 1, start).endsAt).toBeGreaterThan(span.endsAt);
        expect(spansOverlap(span, workSpan(span.endsAt, 60, start))).toBe(false);
        expect(spansOverlap(span, workSpan(span.endsAt - 1, 60, start))).toBe(true);
      }),
      { seed: 3 },
    );
  });
});
