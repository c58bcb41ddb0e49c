import dayjs from 'dayjs';

import { ApiError, type ApiClient, type PackIdentity } from '@/services/api/api-client';
import type {
  ContentPack,
  DailyResponse,
  Entitlement,
  NewsItem,
  PurchaseProof,
  Tier,
} from '@/services/api/types';
import { loadBundledPack } from '@/services/content/bundled-pack';
import { getLocalDate } from '@/utils/format-date';
import { createFakeAnalysis } from '@dev/fakes/analysis';

import { createPremiumPack } from './packs';

const DAILY_ANALYSIS_LIMIT = 3;

/** The server as one install sees it, in memory. Every endpoint is a Jest mock. */
export class FakeServer implements ApiClient {
  news: NewsItem[] = [];
  private pack: ContentPack = { ...loadBundledPack(), version: 1 };
  private purchaseToken = '';
  private readonly analysisDates: string[] = [];
  private readonly packListeners = new Set<() => void>();

  analyzePassage = jest.fn(async (passage: string, _signal: AbortSignal) => {
    const usedCount = this.analysisDates.filter((date) => date === getLocalDate()).length;
    if (this.getTier() === 'free') {
      if (usedCount >= DAILY_ANALYSIS_LIMIT) throw new ApiError('quota_exceeded');
      this.analysisDates.push(getLocalDate());
    }
    return createFakeAnalysis(passage, this.getTier(), DAILY_ANALYSIS_LIMIT - usedCount - 1);
  });

  fetchPack = jest.fn(async ({ version, tier }: PackIdentity) => {
    if (version === this.pack.version && tier === this.getTier()) return null;
    return this.getTier() === 'premium' ? createPremiumPack(this.pack) : this.pack;
  });

  fetchDaily = jest.fn(async (_date: string): Promise<DailyResponse> => ({
    events: [],
    news: this.news,
  }));

  fetchEntitlement = jest.fn(async () => this.getEntitlement());

  submitPurchase = jest.fn(async ({ purchaseToken }: PurchaseProof) => {
    this.purchaseToken = purchaseToken;
    return this.getEntitlement();
  });

  subscribeToPackUpdates = (listener: () => void) => {
    this.packListeners.add(listener);
    return () => void this.packListeners.delete(listener);
  };

  publishPack(changes: Partial<ContentPack>) {
    this.pack = { ...this.pack, ...changes, version: this.pack.version + 1 };
    this.packListeners.forEach((listener) => listener());
  }

  private getTier(): Tier {
    return this.getEntitlement().premium ? 'premium' : 'free';
  }

  private getEntitlement(): Entitlement {
    const [, , plan, state] = this.purchaseToken.split(':');
    const premium = state === 'active' || state === 'cancelled';
    return {
      premium,
      plan: premium ? (plan as Entitlement['plan']) : 'none',
      expiresAt: premium
        ? dayjs()
            .add(1, plan === 'yearly' ? 'year' : 'month')
            .toISOString()
        : undefined,
      willRenew: state === 'active',
      lastVerified: new Date().toISOString(),
      verifiableStores: ['app_store', 'google_play'],
    };
  }
}
