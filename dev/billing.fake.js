import { BillingError } from '../src/services/billing';

const PRICE = '¥38';
const ORDER_ID = 'fake-order-1';
// Longer than the app's timeout, so that the purchase completes after it.
const SLOW_DELAY_MS = 35_000;

export const BILLING_OUTCOMES = [
  'succeed',
  'slow',
  'offline',
  'declined',
  'cancelled',
  'pending',
  'alreadyOwned',
  'unavailable',
];

/**
 * Returns a `Billing` that moves no money. `getOutcome()` is read on each call
 * and returns one of `BILLING_OUTCOMES`.
 */
export function createFakeBilling(getOutcome = () => 'succeed') {
  let isPurchased = false;

  function assertReachable() {
    if (['offline', 'unavailable'].includes(getOutcome())) {
      throw new BillingError(getOutcome());
    }
  }

  return {
    async getPrice() {
      assertReachable();
      return PRICE;
    },

    async buyPro() {
      const outcome = getOutcome();
      if (outcome === 'slow') {
        await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS));
      } else if (outcome !== 'succeed') {
        throw new BillingError(outcome);
      }
      isPurchased = true;
      return ORDER_ID;
    },

    async restorePurchases() {
      assertReachable();
      const isOwned = isPurchased || getOutcome() === 'alreadyOwned';
      return isOwned ? { orderId: ORDER_ID } : null;
    },

    async isPro() {
      assertReachable();
      return isPurchased;
    },
  };
}
