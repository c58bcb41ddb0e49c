import type { Adapters } from '@/services/adapters';
import type { RecordStorage } from '@/services/storage/record-storage';

export interface StoreDependencies extends Pick<Adapters, 'api' | 'billing' | 'loadBundledPack'> {
  records: RecordStorage;
}
