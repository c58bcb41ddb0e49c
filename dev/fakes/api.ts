import type { StoreApi } from 'zustand';

import { ApiError, type ApiClient } from '@/services/api/api-client';
import { loadBundledPack } from '@/services/content/bundled-pack';

import type { Scenario } from '../scenario';
import { createFakeAnalysis, failAnalysis } from './analysis';

const FAKE_REMAINING_ANALYSIS_COUNT = 2;

/** Passes calls to `api`, except those that `scenario` takes offline or gives to a fake. */
export function createScenarioApi(api: ApiClient, scenario: StoreApi<Scenario>): ApiClient {
  async function sendIfOnline<Result>(
    sendRequest: (state: Scenario) => Promise<Result>,
  ): Promise<Result> {
    if (!scenario.getState().isOnline) throw new ApiError('network_error');
    return sendRequest(scenario.getState());
  }

  return {
    analyzePassage: (passage, signal) =>
      sendIfOnline(async ({ analysisMode, subscription }) => {
        if (analysisMode === 'server') return api.analyzePassage(passage, signal);
        if (analysisMode !== 'ok') return failAnalysis(analysisMode, signal);
        const isPremium = subscription?.state === 'active' || subscription?.state === 'cancelled';
        return createFakeAnalysis(
          passage,
          isPremium ? 'premium' : 'free',
          FAKE_REMAINING_ANALYSIS_COUNT,
        );
      }),
    fetchPack: (cached) =>
      sendIfOnline(async ({ contentMode }) =>
        contentMode === 'fixed' ? loadBundledPack() : api.fetchPack(cached),
      ),
    fetchDaily: (date) => sendIfOnline(() => api.fetchDaily(date)),
    fetchEntitlement: () => sendIfOnline(() => api.fetchEntitlement()),
    submitPurchase: (proof) => sendIfOnline(() => api.submitPurchase(proof)),
    subscribeToPackUpdates: (listener) => api.subscribeToPackUpdates(listener),
  };
}
