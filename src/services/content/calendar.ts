import type { ContentPack, HistoricalEvent, Prompt } from '@/services/api/types';

/** The dated content of one month, in every year. It is all that Today needs from a pack. */
export type Calendar = Pick<ContentPack, 'prompts' | 'events'>;

/** Extracts MM from YYYY-MM-DD. */
export function getMonth(date: string): string {
  return date.slice(5, 7);
}

export function selectCalendar({ prompts, events }: Calendar, month: string): Calendar {
  return {
    prompts: prompts.filter((prompt) => getMonth(prompt.date) === month),
    events: events.filter((event) => event.monthDay.startsWith(month)),
  };
}

/** The prompt dated `date`, or else the latest one with the same month and day. */
export function selectPrompt({ prompts }: Calendar, date: string): Prompt | undefined {
  const candidates = prompts
    .filter((prompt) => prompt.date.endsWith(date.slice(5)))
    .sort((left, right) => right.date.localeCompare(left.date));
  return candidates.find((prompt) => prompt.date === date) ?? candidates[0];
}

export function selectEvents({ events }: Calendar, date: string): HistoricalEvent[] {
  return events
    .filter((event) => date.endsWith(event.monthDay))
    .sort((left, right) => left.year - right.year);
}
