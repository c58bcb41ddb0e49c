import dayjs from 'dayjs';

/** The pickers take a Date. A fixed day avoids a daylight-saving change, which skips an hour. */
export function parseTimeOfDay(time: string): Date {
  return dayjs(`${dayjs().year()}-01-01T${time}`).toDate();
}

export function formatTimeOfDay(date: Date): string {
  return dayjs(date).format('HH:mm');
}
