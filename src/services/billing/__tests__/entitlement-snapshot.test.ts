import { createEntitlement, DAY_MS, VERIFIED_TIME_MS } from '@test/entitlements';

import {
  advanceSnapshot,
  createSnapshot,
  getRemainingAccessMs,
  getTier,
} from '../entitlement-snapshot';

const getTimeMs = (dayOffset: number) => VERIFIED_TIME_MS + dayOffset * DAY_MS;
const getTimestamp = (dayOffset: number) => new Date(getTimeMs(dayOffset)).toISOString();

/** Receives `entitlement` on the first of `dayOffsets`, then reads the clock on each of the rest. */
function replayClock(dayOffsets: [number, ...number[]], entitlement = createEntitlement()) {
  const [receiptOffset, ...readingOffsets] = dayOffsets;
  const snapshot = createSnapshot(entitlement, getTimeMs(receiptOffset));
  return readingOffsets.map(getTimeMs).reduce(advanceSnapshot, snapshot);
}

test('an install that was never verified is free', () => {
  expect(getTier(undefined)).toBe('free');
});

test('a response without premium is free', () => {
  expect(getTier(replayClock([0], createEntitlement({ premium: false })))).toBe('free');
});

test('premium holds for 7 days from lastVerified, and no longer', () => {
  expect(getTier(replayClock([0, 6.99]))).toBe('premium');
  expect(getTier(replayClock([0, 7]))).toBe('free');
});

test('days of a store outage count against the offline allowance', () => {
  expect(getRemainingAccessMs(replayClock([5]))).toBe(2 * DAY_MS);
});

test('a cancelled subscription lasts until it expires', () => {
  const entitlement = createEntitlement({ willRenew: false, expiresAt: getTimestamp(2) });
  expect(getTier(replayClock([0, 1.99], entitlement))).toBe('premium');
  expect(getTier(replayClock([0, 2], entitlement))).toBe('free');
});

test('a renewing subscription outlasts its expiry within the offline allowance', () => {
  const entitlement = createEntitlement({ expiresAt: getTimestamp(2) });
  expect(getTier(replayClock([0, 6], entitlement))).toBe('premium');
});

test('a clock set back never lengthens the allowance', () => {
  expect(getRemainingAccessMs(replayClock([0, 3, 1]))).toBeLessThan(4 * DAY_MS);
});

test('a clock set far before lastVerified ends the allowance', () => {
  expect(getTier(replayClock([0, -30]))).toBe('free');
});

test('a clock set back does not revive an ended allowance', () => {
  expect(getTier(replayClock([0, 8, 1]))).toBe('free');
});

test('a small correction of the clock keeps premium', () => {
  expect(getTier(replayClock([0, -0.01]))).toBe('premium');
});

test.each([-400, 400])('a clock that is %i days wrong still gets 7 days', (dayOffset) => {
  expect(getRemainingAccessMs(replayClock([dayOffset]))).toBe(7 * DAY_MS);
});

test('with a wrong clock, a repeated lastVerified does not restart the allowance', () => {
  const snapshot = createSnapshot(createEntitlement(), getTimeMs(-395), replayClock([-400]));
  expect(getRemainingAccessMs(snapshot)).toBe(2 * DAY_MS);
});
