import type { DraftSource } from '@/services/storage/records/draft';

export const SOURCE_LABELS: Record<DraftSource['kind'], string> = {
  prompt: 'From a prompt',
  folklore: 'From folklore',
  location: 'From a place',
};
