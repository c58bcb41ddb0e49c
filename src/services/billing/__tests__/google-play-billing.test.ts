import {
  createGooglePlayBilling,
  RESPONSE_CODE,
  type PlayBillingModule,
  type PlayOffer,
  type PlayPurchase,
} from '../google-play-billing';

const BILLING_UNAVAILABLE_CODE = 3;
const MONTHLY_OFFER: PlayOffer = {
  basePlanId: 'monthly',
  offerId: null,
  offerToken: 'monthly-token',
  formattedPrice: '£4.99',
  priceMicros: 4_990_000,
  currencyCode: 'GBP',
};
const TRIAL_OFFER = { ...MONTHLY_OFFER, offerId: 'trial', offerToken: 'trial-token' };
const PURCHASE = { productIds: ['irongall.premium'], purchaseToken: 'token', isPurchased: true };
const PENDING_PURCHASE = { ...PURCHASE, isPurchased: false };
const TRANSACTION = { store: 'google_play', purchaseToken: 'token' };

function createBilling(responseCode: number = RESPONSE_CODE.ok, purchases: PlayPurchase[] = []) {
  const playBilling: jest.Mocked<PlayBillingModule> = {
    queryOffers: jest.fn().mockResolvedValue([TRIAL_OFFER, MONTHLY_OFFER]),
    queryPurchases: jest.fn().mockResolvedValue([]),
    launchBillingFlow: jest.fn().mockResolvedValue({ responseCode, purchases }),
    addListener: jest.fn(),
  };
  return { playBilling, billing: createGooglePlayBilling(playBilling) };
}

test('offers each base plan that exists, in currency units', async () => {
  expect(await createBilling().billing.getOffers()).toEqual([
    { plan: 'monthly', displayPrice: '£4.99', price: 4.99, currencyCode: 'GBP' },
  ]);
});

test('buys the base plan whose price was shown', async () => {
  const { playBilling, billing } = createBilling(RESPONSE_CODE.ok, [PURCHASE]);
  expect(await billing.purchase('monthly')).toEqual({
    status: 'purchased',
    transaction: TRANSACTION,
  });
  expect(playBilling.launchBillingFlow).toHaveBeenCalledWith('irongall.premium', 'monthly-token');
});

test('an unpaid purchase is pending', async () => {
  const { billing } = createBilling(RESPONSE_CODE.ok, [PENDING_PURCHASE]);
  expect(await billing.purchase('monthly')).toEqual({ status: 'pending' });
});

test('closing the purchase screen is a cancellation', async () => {
  const { billing } = createBilling(RESPONSE_CODE.userCancelled);
  expect(await billing.purchase('monthly')).toEqual({ status: 'cancelled' });
});

test('buying a subscription that is already owned restores it', async () => {
  const { playBilling, billing } = createBilling(RESPONSE_CODE.itemAlreadyOwned);
  playBilling.queryPurchases.mockResolvedValue([PURCHASE]);
  expect(await billing.purchase('monthly')).toEqual({
    status: 'purchased',
    transaction: TRANSACTION,
  });
});

test('any other response code rejects', async () => {
  const { billing } = createBilling(BILLING_UNAVAILABLE_CODE);
  await expect(billing.purchase('monthly')).rejects.toThrow('responseCode 3');
});

test('getStatus ignores a pending purchase', async () => {
  const { playBilling, billing } = createBilling();
  playBilling.queryPurchases.mockResolvedValue([PENDING_PURCHASE]);
  expect(await billing.getStatus()).toBeNull();
});

test('reports a pending purchase once it is paid', () => {
  const { playBilling, billing } = createBilling();
  const listener = jest.fn();
  billing.subscribeToTransactions(listener);
  const [, emitEvent] = playBilling.addListener.mock.lastCall!;
  emitEvent({ responseCode: RESPONSE_CODE.ok, purchases: [PENDING_PURCHASE] });
  emitEvent({ responseCode: RESPONSE_CODE.ok, purchases: [PURCHASE] });
  expect(listener.mock.calls).toEqual([[TRANSACTION]]);
});
