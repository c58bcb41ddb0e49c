import { getRemainingCount } from '../quota-store';

const EXHAUSTED_USAGE = { date: '2027-01-19', usedCount: 3 };

test('the count holds for the rest of its day', () => {
  expect(getRemainingCount(EXHAUSTED_USAGE, '2027-01-19')).toBe(0);
});

test('the count starts again on the next day', () => {
  expect(getRemainingCount(EXHAUSTED_USAGE, '2027-01-20')).toBe(3);
});

test('the count holds when a change of time zone moves the date back', () => {
  expect(getRemainingCount(EXHAUSTED_USAGE, '2027-01-18')).toBe(0);
});

test('a count made under a clock set far ahead does not block analysis', () => {
  expect(getRemainingCount(EXHAUSTED_USAGE, '2026-11-02')).toBe(3);
});
