import { ApiError } from '@/services/api/api-client';
import { RecordStorage } from '@/services/storage/record-storage';
import {
  createEnvironment,
  PREMIUM_SCENARIO,
  type EnvironmentOptions,
} from '@test/create-environment';
import { createFixtureStorage } from '@test/create-fixture-storage';
import { createEntitlement, DAY_MS, VERIFIED_TIME_MS } from '@test/entitlements';
import entitlementFixture from '@test/fixtures/stored-formats/entitlement.v1.json';
import outboxFixture from '@test/fixtures/stored-formats/purchase-outbox.v1.json';

import { createEntitlementStore } from '../entitlement-store';

beforeEach(() => jest.useFakeTimers({ now: VERIFIED_TIME_MS }));

async function launchStore(options?: EnvironmentOptions) {
  const environment = createEnvironment(options);
  const finishTransaction = jest.spyOn(environment.adapters.billing, 'finishTransaction');
  const records = new RecordStorage(environment.storage, () => {});
  const { getState } = createEntitlementStore({ ...environment.adapters, records });
  await getState().loadEntitlement();
  return { ...environment, finishTransaction, getState };
}

async function launchPremiumStore() {
  const launch = await launchStore({ scenario: PREMIUM_SCENARIO });
  await launch.getState().refreshEntitlement();
  return launch;
}

describe('a check', () => {
  test.each([
    ['active', 'premium'],
    ['cancelled', 'premium'],
    ['expired', 'free'],
    ['refunded', 'free'],
    ['pending', 'free'],
  ] as const)('of a subscription that is %s gives the %s tier', async (state, expectedTier) => {
    const { scenario, getState } = await launchPremiumStore();
    scenario.setState({ subscription: { id: 'test', plan: 'monthly', state } });
    await getState().refreshEntitlement();
    expect(getState().tier).toBe(expectedTier);
  });

  test('asks the server even when the device’s store is unavailable', async () => {
    const { scenario, server, getState } = await launchPremiumStore();
    scenario.setState({ isStoreAvailable: false });
    server.fetchEntitlement.mockResolvedValue(createEntitlement({ premium: false }));
    await getState().refreshEntitlement();
    expect(getState().tier).toBe('free');
  });

  test('that fails keeps the last verified state', async () => {
    const { scenario, getState } = await launchPremiumStore();
    scenario.setState({ isOnline: false });
    await getState().refreshEntitlement();
    expect(getState().tier).toBe('premium');
  });

  test('that fails does not report a recorded subscription as an unrecorded purchase', async () => {
    const { scenario, getState } = await launchPremiumStore();
    scenario.setState({ isOnline: false });
    await getState().refreshEntitlement();
    expect(getState().hasUnrecordedPurchase).toBe(false);
  });

  test('that answers late does not undo a purchase', async () => {
    const { server, getState } = await launchStore();
    server.fetchEntitlement.mockImplementationOnce(
      () =>
        new Promise((resolve) => setTimeout(resolve, 5000, createEntitlement({ premium: false }))),
    );
    void getState().refreshEntitlement();
    await jest.advanceTimersByTimeAsync(1000);
    void getState().purchasePlan('monthly');
    await jest.advanceTimersByTimeAsync(5000);
    expect(getState().tier).toBe('premium');
  });
});

describe('a launch without a connection', () => {
  test.each([
    [6, 'premium'],
    [7, 'free'],
  ])('%i days after the last check gives the %s tier', async (dayCount, expectedTier) => {
    const { storage } = await launchPremiumStore();
    jest.advanceTimersByTime(dayCount * DAY_MS);
    expect((await launchStore({ storage })).getState().tier).toBe(expectedTier);
  });

  test('stays free after a refund that a full device could not store', async () => {
    const { scenario, storage, getState } = await launchPremiumStore();
    storage.isFull = true;
    scenario.setState({ subscription: { id: 'test', plan: 'monthly', state: 'refunded' } });
    await getState().refreshEntitlement();
    expect((await launchStore({ storage })).getState().tier).toBe('free');
  });

  test('stays free when the clock is set back after the allowance ended', async () => {
    const { storage } = await launchPremiumStore();
    jest.advanceTimersByTime(8 * DAY_MS);
    await launchStore({ storage });
    jest.setSystemTime(VERIFIED_TIME_MS + DAY_MS);
    expect((await launchStore({ storage })).getState().tier).toBe('free');
  });
});

describe('a purchase', () => {
  test.each(['network_error', 'timeout', 'store_unavailable', 'rate_limited'] as const)(
    'that meets %s is finished only after a later submission is recorded',
    async (code) => {
      const { server, finishTransaction, getState } = await launchStore();
      server.submitPurchase.mockRejectedValueOnce(new ApiError(code));
      expect(await getState().purchasePlan('monthly')).toBe('unrecorded');
      expect(finishTransaction).not.toHaveBeenCalled();

      await getState().refreshEntitlement();
      expect(finishTransaction).toHaveBeenCalledTimes(1);
      expect(getState()).toMatchObject({ tier: 'premium', hasUnrecordedPurchase: false });
    },
  );

  test('survives a kill during its request, without help from the store', async () => {
    const { server, storage, getState } = await launchStore();
    server.submitPurchase.mockReturnValueOnce(new Promise(() => {}));
    void getState().purchasePlan('yearly');
    await jest.advanceTimersByTimeAsync(0);

    const nextLaunch = await launchStore({ storage, scenario: { isStoreAvailable: false } });
    await nextLaunch.getState().refreshEntitlement();
    expect(nextLaunch.getState().snapshot?.entitlement.plan).toBe('yearly');
  });

  test('unlocks a full device', async () => {
    const { storage, getState } = await launchStore();
    storage.isFull = true;
    expect(await getState().purchasePlan('monthly')).toBe('active');
  });

  test('that the server rejects is neither finished nor submitted again', async () => {
    const { server, finishTransaction, getState } = await launchStore();
    server.submitPurchase.mockRejectedValue(new ApiError('invalid_purchase'));
    expect(await getState().purchasePlan('monthly')).toBe('rejected');
    await getState().refreshEntitlement();
    expect(server.submitPurchase).toHaveBeenCalledTimes(1);
    expect(finishTransaction).not.toHaveBeenCalled();
    expect(getState()).toMatchObject({ tier: 'free', hasUnrecordedPurchase: false });
  });

  test('is not offered through a store that the server cannot verify', async () => {
    const { server, getState } = await launchStore();
    server.fetchEntitlement.mockResolvedValue(
      createEntitlement({ premium: false, verifiableStores: ['google_play'] }),
    );
    expect(await getState().fetchOffers()).toEqual([]);
  });
});

describe('version 1 of the stored formats', () => {
  test('opens the entitlement', async () => {
    const { getState } = await launchStore({ storage: createFixtureStorage(entitlementFixture) });
    const { entitlement } = entitlementFixture['app:entitlement:current'].data;
    expect(getState()).toMatchObject({ tier: 'premium', snapshot: { entitlement } });
  });

  test('submits every transaction in the outbox', async () => {
    const { server, getState } = await launchStore({
      storage: createFixtureStorage(outboxFixture),
    });
    await getState().refreshEntitlement();
    expect(server.submitPurchase.mock.calls.flat()).toEqual(
      outboxFixture['app:purchase-outbox:current'].data,
    );
  });
});
