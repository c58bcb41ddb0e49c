import { selectDailyItem } from '../select-daily-item';

test('selects every item once over as many days', () => {
  const dates = ['2027-02-27', '2027-02-28', '2027-03-01'];
  expect(dates.map((date) => selectDailyItem(['a', 'b', 'c'], date)).sort()).toEqual([
    'a',
    'b',
    'c',
  ]);
});

test('selects nothing from an empty list', () => {
  expect(selectDailyItem([], '2027-02-27')).toBeUndefined();
});
