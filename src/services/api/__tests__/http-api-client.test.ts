import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { createHttpApiClient } from '../http-api-client';
import type { PurchaseProof } from '../types';

const DAILY = { events: [], news: [] };
const CACHED_PACK = { version: 3, tier: 'free' } as const;
const UNAUTHORIZED = [401, { code: 'unauthorized', message: '' }] as const;

type Respond = (request: InternalAxiosRequestConfig) => readonly [status: number, data: unknown];

function createClient(
  respond: Respond,
  storedToken: string | null = null,
  proof: PurchaseProof | null = null,
) {
  const requests: InternalAxiosRequestConfig[] = [];
  axios.defaults.adapter = async (config) => {
    requests.push(config);
    const [status, data] =
      config.url === '/installs' ? [200, { installToken: 'new' }] : respond(config);
    const response = { status, data, config, statusText: '', headers: {} };
    if (config.validateStatus!(status)) return response;
    throw new AxiosError('', '', config, null, response);
  };
  const tokenStorage = { readToken: async () => storedToken, writeToken: jest.fn(async () => {}) };
  const api = createHttpApiClient({
    baseUrl: 'https://api.invalid',
    tokenStorage,
    billing: { getStatus: async () => proof },
  });
  return { api, requests, tokenStorage, getUrls: () => requests.map(({ url }) => url) };
}

test('registers once for concurrent first requests, and stores the token', async () => {
  const { api, getUrls, tokenStorage } = createClient(() => [200, DAILY]);
  await Promise.all([api.fetchDaily('2027-01-19'), api.fetchDaily('2027-01-20')]);
  expect(getUrls()).toEqual(['/installs', '/daily', '/daily']);
  expect(tokenStorage.writeToken).toHaveBeenCalledWith('new');
});

test('sends the stored token as a bearer header', async () => {
  const { api, requests } = createClient(() => [200, DAILY], 'old');
  await api.fetchDaily('2027-01-19');
  expect(requests.map(({ headers }) => headers.Authorization)).toEqual(['Bearer old']);
});

test('after a 401 registers again and resubmits the purchase before retrying', async () => {
  const { api, getUrls } = createClient(
    ({ headers }) => (headers.Authorization === 'Bearer old' ? UNAUTHORIZED : [200, DAILY]),
    'old',
    { store: 'google_play', purchaseToken: 'proof' },
  );
  await api.fetchDaily('2027-01-19');
  expect(getUrls()).toEqual(['/daily', '/installs', '/entitlement', '/daily']);
});

test('gives up when the new token is rejected too', async () => {
  const { api, getUrls } = createClient(() => UNAUTHORIZED, 'old');
  await expect(api.fetchDaily('2027-01-19')).rejects.toMatchObject({ code: 'unauthorized' });
  expect(getUrls()).toEqual(['/daily', '/installs', '/daily']);
});

test('resolves to null when the cached pack is current', async () => {
  const { api } = createClient(() => [304, ''], 'old');
  expect(await api.fetchPack(CACHED_PACK)).toBeNull();
});

test('gives a pack request 8 seconds', async () => {
  const { api, requests } = createClient(() => [304, ''], 'old');
  await api.fetchPack(CACHED_PACK);
  expect(requests[0]?.timeout).toBe(8000);
});

test.each([
  ['a captive portal page', 200, '<html>Sign in</html>', 'invalid_response'],
  ['an incomplete pack', 200, { version: 4 }, 'invalid_response'],
  ['a proxy error page', 502, 'Bad Gateway', 'invalid_response'],
  ['a server error', 503, { code: 'service_unavailable', message: '' }, 'service_unavailable'],
])('rejects %s', async (_description, status, data, code) => {
  const { api } = createClient(() => [status, data], 'old');
  await expect(api.fetchPack(CACHED_PACK)).rejects.toMatchObject({ code });
});

test('replaces only unpaired surrogates in a passage', async () => {
  const { api, requests } = createClient(() => [503, ''], 'old');
  await api.analyzePassage('\ud83d and \ud83d\udd6f', new AbortController().signal).catch(() => {});
  expect(JSON.parse(requests[0]!.data).passage).toBe('\ufffd and \ud83d\udd6f');
});
