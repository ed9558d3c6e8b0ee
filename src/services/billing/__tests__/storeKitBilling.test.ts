import { StoreKit } from '@/modules/store-kit';
import { storeKitBilling } from '../storeKitBilling';

jest.mock('@/modules/store-kit', () => ({ StoreKit: {} }));

const UNLOCK = 'app.sesqui.unlock';

function storeKitSays({ price = null, result = 'success', entitled = [], revoked = false }) {
  Object.assign(StoreKit, {
    displayPrice: async () => price,
    purchase: async () => result,
    sync: async () => result,
    entitledProductIds: async () => entitled,
    isRevoked: async () => revoked,
    addListener: jest.fn(),
  });
}

async function reportsAfter(transaction) {
  const reports = [];
  storeKitBilling.onOwnershipChanged((ownership) => reports.push(ownership));
  const [, onTransaction] = StoreKit.addListener.mock.lastCall;
  await onTransaction(transaction);
  return reports;
}

it('gives the price as the App Store writes it', async () => {
  storeKitSays({ price: '17,99 €' });

  expect(await storeKitBilling.getProduct()).toEqual({ price: '17,99 €' });
});

it('rejects when the App Store does not list the product', async () => {
  storeKitSays({ price: null });

  await expect(storeKitBilling.getProduct()).rejects.toThrow(UNLOCK);
});

it.each([
  ['success', 'unlocked'],
  ['pending', 'pending'],
  ['userCancelled', 'canceled'],
  ['unverified', 'refused'],
  ['failed', 'refused'],
])('reads a purchase result of %s as %s', async (result, outcome) => {
  storeKitSays({ result });

  expect(await storeKitBilling.purchaseUnlock()).toBe(outcome);
});

it.each(['purchaseUnlock', 'restore'])(
  'rejects %s when the App Store is unreachable',
  async (call) => {
    storeKitSays({ result: 'unreachable' });

    await expect(storeKitBilling[call]()).rejects.toThrow('could not be reached');
  },
);

it.each([
  ['success', [UNLOCK], 'unlocked'],
  ['success', ['another.product'], 'nothingToRestore'],
  ['userCancelled', [], 'canceled'],
  ['unreachable', [UNLOCK], 'unlocked'],
])('reads a sync result of %s with %j as %s', async (result, entitled, outcome) => {
  storeKitSays({ result, entitled });

  expect(await storeKitBilling.restore()).toBe(outcome);
});

it.each([
  [{ entitled: [UNLOCK] }, 'owned'],
  [{ entitled: [] }, 'none'],
  [{ entitled: [], revoked: true }, 'refunded'],
])('reads %j as %s', async (state, ownership) => {
  storeKitSays(state);

  expect(await storeKitBilling.getEntitlements()).toBe(ownership);
});

describe('a transaction that arrives later', () => {
  it('reports an approved purchase', async () => {
    storeKitSays({});

    expect(await reportsAfter({ productId: UNLOCK, revoked: false })).toEqual(['owned']);
  });

  it('reports a refund', async () => {
    storeKitSays({ revoked: true });

    expect(await reportsAfter({ productId: UNLOCK, revoked: true })).toEqual(['refunded']);
  });

  it('reports no refund while another purchase stands', async () => {
    storeKitSays({ entitled: [UNLOCK], revoked: true });

    expect(await reportsAfter({ productId: UNLOCK, revoked: true })).toEqual(['owned']);
  });

  it('is ignored if it is for another product', async () => {
    storeKitSays({});

    expect(await reportsAfter({ productId: 'another.product', revoked: false })).toEqual([]);
  });
});
