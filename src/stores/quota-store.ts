import dayjs from 'dayjs';
import { createStore, type StoreApi } from 'zustand';

import { FREE_ANALYSES_PER_DAY } from '@/constants/analysis';
import type { RecordStorage } from '@/services/storage/record-storage';
import { SINGLETON_ID } from '@/services/storage/record-type';
import { QUOTA_USAGE_RECORD, type QuotaUsage } from '@/services/storage/records/analysis';

/** The device's copy of the free tier's daily count. The server's count always replaces it. */
export interface QuotaState {
  usage: QuotaUsage | undefined;
  loadUsage(): Promise<void>;
  /** Never rejects: the server enforces the limit if the count cannot be stored. */
  recordRemainingCount(remainingCount: number, localDate: string): Promise<void>;
}

/**
 * Travelling west can move the date back by a day, and the server then keeps its count. A count
 * dated any later came from a wrong clock, and must not block analysis until that date.
 */
function isUsageCurrent(usage: QuotaUsage, localDate: string): boolean {
  return usage.date === localDate || dayjs(localDate).add(1, 'day').isSame(usage.date, 'day');
}

export function getRemainingCount(usage: QuotaUsage | undefined, localDate: string): number {
  const usedCount = usage && isUsageCurrent(usage, localDate) ? usage.usedCount : 0;
  return FREE_ANALYSES_PER_DAY - usedCount;
}

export function createQuotaStore(records: RecordStorage): StoreApi<QuotaState> {
  return createStore((set) => ({
    usage: undefined,
    loadUsage: async () => {
      const { value } = await records.readRecord(QUOTA_USAGE_RECORD, SINGLETON_ID);
      set((state) => ({ usage: state.usage ?? value }));
    },
    recordRemainingCount: async (remainingCount, localDate) => {
      const usage = { date: localDate, usedCount: FREE_ANALYSES_PER_DAY - remainingCount };
      set({ usage });
      await records.writeRecord(QUOTA_USAGE_RECORD, SINGLETON_ID, usage).catch(() => undefined);
    },
  }));
}
