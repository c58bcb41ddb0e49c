import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import type { Billing } from '@/services/billing/billing';

import { ApiError, type ApiClient } from './api-client';
import { createInstallTokenProvider } from './install-token-provider';
import type { components } from './openapi.generated';
import { connectToPackUpdates } from './pack-updates';
import { analysisResponseSchema } from './schemas/analysis';
import { contentPackSchema, dailyResponseSchema } from './schemas/content';
import { entitlementSchema } from './schemas/entitlement';
import { sendRequest } from './send-request';
import type { TokenStorage } from './token-storage';
import type { PurchaseProof } from './types';

const DEFAULT_TIMEOUT_MS = 8000;
/** The server may wait for a store before it answers an entitlement request. */
const ENTITLEMENT_REQUEST = { url: '/entitlement', timeout: 30_000 };
const installSchema = z.object({ installToken: z.string() });

interface HttpApiClientOptions {
  baseUrl: string;
  tokenStorage: TokenStorage;
  billing: Pick<Billing, 'getStatus'>;
}

function createPurchaseRequest({ store, purchaseToken }: PurchaseProof): AxiosRequestConfig {
  return { ...ENTITLEMENT_REQUEST, method: 'post', data: { store, purchaseToken } };
}

function createAnalysisRequest(
  passage: string,
  installToken: string,
  signal: AbortSignal,
): AxiosRequestConfig {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const data: components['schemas']['AnalysisRequest'] = {
    // The server rejects an unpaired surrogate. Its replacement keeps every UTF-16 offset.
    passage: passage.replace(/\p{Surrogate}/gu, '\uFFFD'),
    installToken,
    timeZone,
  };
  return { method: 'post', url: '/analysis', data, signal, timeout: 0 };
}

export function createHttpApiClient({
  baseUrl,
  tokenStorage,
  billing,
}: HttpApiClientOptions): ApiClient {
  const defaults = { baseURL: baseUrl, timeout: DEFAULT_TIMEOUT_MS };
  const updatesUrl = `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/content/updates`;
  const { getToken, replaceToken } = createInstallTokenProvider({
    tokenStorage,
    registerInstall,
    // If this fails, the next entitlement refresh submits the proof.
    onTokenReplaced: (token) => resubmitPurchase(token).catch(() => undefined),
  });

  function authorizeRequest(config: AxiosRequestConfig, token: string): AxiosRequestConfig {
    return { ...defaults, ...config, headers: { Authorization: `Bearer ${token}` } };
  }

  async function registerInstall(): Promise<string> {
    const request = { ...defaults, method: 'post', url: '/installs' };
    return (await sendRequest(request, installSchema)).installToken;
  }

  async function resubmitPurchase(token: string): Promise<void> {
    const proof = await billing.getStatus();
    if (!proof) return;
    await sendRequest(authorizeRequest(createPurchaseRequest(proof), token), entitlementSchema);
  }

  /** Sends a request under the install token, and once more with a new token after a 401. */
  async function sendAuthorizedRequest<Body>(
    createRequest: (token: string) => AxiosRequestConfig,
    schema: z.ZodType<Body>,
  ): Promise<Body> {
    const sendWithToken = (token: string): Promise<Body> =>
      sendRequest(authorizeRequest(createRequest(token), token), schema);
    const token = await getToken();
    try {
      return await sendWithToken(token);
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'unauthorized') throw error;
      return sendWithToken(await replaceToken(token));
    }
  }

  return {
    analyzePassage: (passage, signal) =>
      sendAuthorizedRequest(
        (token) => createAnalysisRequest(passage, token, signal),
        analysisResponseSchema,
      ),
    fetchPack: ({ version, tier }) =>
      sendAuthorizedRequest(
        () => ({ url: '/content/pack', params: { since: version, tier } }),
        contentPackSchema.nullable(),
      ),
    fetchDaily: (date) =>
      sendAuthorizedRequest(() => ({ url: '/daily', params: { date } }), dailyResponseSchema),
    fetchEntitlement: () => sendAuthorizedRequest(() => ENTITLEMENT_REQUEST, entitlementSchema),
    submitPurchase: (proof) =>
      sendAuthorizedRequest(() => createPurchaseRequest(proof), entitlementSchema),
    subscribeToPackUpdates: (listener) => connectToPackUpdates(updatesUrl, getToken, listener),
  };
}
