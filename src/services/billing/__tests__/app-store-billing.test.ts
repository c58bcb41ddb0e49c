import { createAppStoreBilling, type StoreKitModule } from '../app-store-billing';

const NATIVE_TRANSACTION = { id: '7', productId: 'irongall.premium.monthly', jws: 'signed' };
const OTHER_TRANSACTION = { id: '8', productId: 'irongall.other', jws: 'other' };
const TRANSACTION = { store: 'app_store', purchaseToken: 'signed', transactionId: '7' } as const;

function createBilling() {
  const storeKit: jest.Mocked<StoreKitModule> = {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    getCurrentEntitlements: jest.fn().mockResolvedValue([OTHER_TRANSACTION, NATIVE_TRANSACTION]),
    syncTransactions: jest.fn(),
    finishTransaction: jest.fn(),
    showManageSubscriptions: jest.fn(),
    addListener: jest.fn(),
  };
  return { storeKit, billing: createAppStoreBilling(storeKit) };
}

test('offers the localised prices, yearly first', async () => {
  const { storeKit, billing } = createBilling();
  const monthly = { displayPrice: '5,99 €', price: 5.99, currencyCode: 'EUR' };
  const yearly = { displayPrice: '44,99 €', price: 44.99, currencyCode: 'EUR' };
  storeKit.getProducts.mockResolvedValue([
    { productId: 'irongall.premium.monthly', ...monthly },
    { productId: 'irongall.premium.yearly', ...yearly },
  ]);
  expect(await billing.getOffers()).toEqual([
    { plan: 'yearly', ...yearly },
    { plan: 'monthly', ...monthly },
  ]);
});

test('a purchase yields the signed transaction and leaves it unfinished', async () => {
  const { storeKit, billing } = createBilling();
  storeKit.purchaseProduct.mockResolvedValue({
    status: 'purchased',
    transaction: NATIVE_TRANSACTION,
  });
  expect(await billing.purchase('monthly')).toEqual({
    status: 'purchased',
    transaction: TRANSACTION,
  });
  expect(storeKit.purchaseProduct).toHaveBeenCalledWith('irongall.premium.monthly');
  expect(storeKit.finishTransaction).not.toHaveBeenCalled();
});

test('getStatus finds the premium transaction without asking for credentials', async () => {
  const { storeKit, billing } = createBilling();
  expect(await billing.getStatus()).toEqual(TRANSACTION);
  expect(storeKit.syncTransactions).not.toHaveBeenCalled();
});

test('restore synchronises with the App Store', async () => {
  const { storeKit, billing } = createBilling();
  expect(await billing.restore()).toEqual(TRANSACTION);
  expect(storeKit.syncTransactions).toHaveBeenCalled();
});

test('finishes a transaction by its id', async () => {
  const { storeKit, billing } = createBilling();
  await billing.finishTransaction(TRANSACTION);
  expect(storeKit.finishTransaction).toHaveBeenCalledWith('7');
});

test('reports updates of premium products only', () => {
  const { storeKit, billing } = createBilling();
  const listener = jest.fn();
  billing.subscribeToTransactions(listener);
  const [, emitEvent] = storeKit.addListener.mock.lastCall!;
  emitEvent(OTHER_TRANSACTION);
  emitEvent(NATIVE_TRANSACTION);
  expect(listener.mock.calls).toEqual([[TRANSACTION]]);
});
