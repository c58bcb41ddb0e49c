import dayjs from 'dayjs';

import type { DraftVersion } from '@/services/storage/records/draft';
import { formatRecentDate } from '@/utils/format-date';

export const VERSION_REASON_LABELS: Record<DraftVersion['reason'], string> = {
  periodic: 'While writing',
  deletion: 'Before a large cut',
  restore: 'Before a restore',
};

/** Formats the time of a version's last edit as "Yesterday, 23:40". */
export function formatVersionTime({ updatedAt }: DraftVersion): string {
  return `${formatRecentDate(updatedAt)}, ${dayjs(updatedAt).format('HH:mm')}`;
}
