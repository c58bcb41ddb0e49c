import dayjs from 'dayjs';

/** Formats an ISO timestamp as "19 January 2027". */
export function formatDate(timestamp: string): string {
  return dayjs(timestamp).format('D MMMM YYYY');
}

/** Formats an ISO timestamp as "Today", "Yesterday", "19 January" or "19 January 2026". */
export function formatRecentDate(timestamp: string): string {
  const date = dayjs(timestamp);
  const now = dayjs();
  if (date.isSame(now, 'day')) return 'Today';
  if (date.isSame(now.subtract(1, 'day'), 'day')) return 'Yesterday';
  return date.isSame(now, 'year') ? date.format('D MMMM') : formatDate(timestamp);
}

/** Formats an ISO timestamp as "Yesterday, 23:40". */
export function formatRecentTime(timestamp: string): string {
  return `${formatRecentDate(timestamp)}, ${dayjs(timestamp).format('HH:mm')}`;
}

/** The device's calendar date as YYYY-MM-DD. */
export function getLocalDate(): string {
  return dayjs().format('YYYY-MM-DD');
}
