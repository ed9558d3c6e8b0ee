import { StoreKit, type StoreKitResult } from '@/modules/store-kit';
import type { Billing, Ownership, BillingOutcome } from './billing';

/** The non-consumable product in App Store Connect. */
const PRODUCT_ID = 'app.sesqui.unlock';

function outcomeOf(result: StoreKitResult): BillingOutcome {
  switch (result) {
    case 'success':
      return 'unlocked';
    case 'pending':
      return 'pending';
    case 'userCancelled':
      return 'canceled';
    case 'unverified':
    case 'failed':
      return 'refused';
    case 'unreachable':
      throw new Error('The App Store could not be reached.');
  }
}

async function getEntitlements(): Promise<Ownership> {
  if ((await StoreKit.entitledProductIds()).includes(PRODUCT_ID)) return 'owned';
  return (await StoreKit.isRevoked(PRODUCT_ID)) ? 'refunded' : 'none';
}

export const storeKitBilling: Billing = {
  async getProduct() {
    const price = await StoreKit.displayPrice(PRODUCT_ID);
    if (!price) throw new Error(`The App Store does not list ${PRODUCT_ID}.`);
    return { price };
  },

  async purchaseUnlock() {
    return outcomeOf(await StoreKit.purchase(PRODUCT_ID));
  },

  async restore() {
    const synced = await StoreKit.sync();
    // A purchase that the device already knows of counts, even if the sync failed.
    if ((await getEntitlements()) === 'owned') return 'unlocked';
    return synced === 'success' ? 'nothingToRestore' : outcomeOf(synced);
  },

  getEntitlements,

  onOwnershipChanged(listener) {
    const subscription = StoreKit.addListener('onTransaction', async ({ productId, revoked }) => {
      if (productId !== PRODUCT_ID) return;
      // One transaction can be revoked while another stands: a second purchase, or a family's.
      listener(revoked ? await getEntitlements() : 'owned');
    });
    return () => subscription.remove();
  },
};
