import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  getIsoWeek,
  getPreviousWeek,
  getWeekEndMs,
  getWeekStartMs,
  isValidWeek,
} from '../src/isoWeek.js';

describe('getIsoWeek', () => {
  it.each([
    ['2025-12-28T23:59:59.999Z', '2025-W52'],
    ['2025-12-29T00:00:00Z', '2026-W01'],
    ['2026-09-23T12:00:00Z', '2026-W39'],
    ['2027-01-03T23:59:59Z', '2026-W53'],
    ['2027-01-04T00:00:00Z', '2027-W01'],
    ['2028-01-01T00:00:00Z', '2027-W52'],
  ])('maps %s to %s', (timestamp, expectedWeek) => {
    expect(getIsoWeek(Date.parse(timestamp))).toBe(expectedWeek);
  });

  it('returns a week whose bounds contain the timestamp', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: Date.UTC(2200, 0, 1) }), (timestampMs) => {
        const week = getIsoWeek(timestampMs);

        expect(getWeekStartMs(week)).toBeLessThanOrEqual(timestampMs);
        expect(getWeekEndMs(week)).toBeGreaterThan(timestampMs);
      }),
    );
  });
});

describe('week bounds', () => {
  it('run from Monday 00:00 UTC to the next Monday', () => {
    expect(getWeekStartMs('2026-W39')).toBe(Date.parse('2026-09-21T00:00:00Z'));
    expect(getWeekEndMs('2026-W39')).toBe(Date.parse('2026-09-28T00:00:00Z'));
  });
});

describe('getPreviousWeek', () => {
  it.each([
    ['2026-W10', '2026-W09'],
    ['2026-W01', '2025-W52'],
    ['2027-W01', '2026-W53'],
  ])('maps %s to %s', (week, expectedWeek) => {
    expect(getPreviousWeek(week)).toBe(expectedWeek);
  });
});

describe('isValidWeek', () => {
  it.each(['2026-W01', '2026-W53'])('accepts %s', (week) => {
    expect(isValidWeek(week)).toBe(true);
  });

  it.each(['2025-W53', '2026-W00', '2026-W54', '2026-W1', '0050-W01', '', undefined])(
    'rejects %s',
    (week) => {
      expect(isValidWeek(week)).toBe(false);
    },
  );
});
