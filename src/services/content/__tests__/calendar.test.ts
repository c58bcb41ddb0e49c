import { selectEvents, selectPrompt } from '../calendar';

const calendar = {
  prompts: ['2027-01-19', '2028-01-19', '2027-01-20'].map((date) => ({
    id: date,
    date,
    text: date,
    scene: 'sea' as const,
  })),
  events: [
    { id: 'b', monthDay: '01-19', year: 1921, text: 'Later' },
    { id: 'a', monthDay: '01-19', year: 1809, text: 'Earlier' },
    { id: 'c', monthDay: '01-20', year: 1900, text: 'Another day' },
  ],
};

test('prefers the prompt of the exact date', () => {
  expect(selectPrompt(calendar, '2027-01-19')?.date).toBe('2027-01-19');
});

test('falls back to the latest prompt with the same month and day', () => {
  expect(selectPrompt(calendar, '2031-01-19')?.date).toBe('2028-01-19');
});

test('lists the events of the day, oldest first', () => {
  expect(selectEvents(calendar, '2031-01-19').map(({ year }) => year)).toEqual([1809, 1921]);
});
