/**
 * The store's one-time purchase of Lifetime Pro. A failed call rejects with a
 * BillingError. docs/releasing.md lists the duties of a store implementation.
 *
 * @typedef {object} Billing
 * @property {() => Promise<string>} getPrice The store's localized price.
 * @property {() => Promise<string | null>} buyPro The order id, if the store has one.
 * @property {() => Promise<{ orderId: string | null } | null>} restorePurchases
 *   The owned product, or null. May prompt for sign-in.
 * @property {() => Promise<boolean>} isPro Whether Pro is owned. Never prompts.
 */

/**
 * `code` is "offline", "declined", "cancelled", "pending", "alreadyOwned" or
 * "unavailable". The app itself adds "timeout" and, when it cannot write the
 * entitlement of a paid order, "unsaved".
 */
export class BillingError extends Error {
  constructor(code, options) {
    super(`Billing call failed with code ${code}`, options);
    this.code = code;
  }
}

async function rejectAsUnavailable() {
  throw new BillingError('unavailable');
}

/** @type {Billing} For builds without a store implementation. */
export const unavailableBilling = {
  getPrice: rejectAsUnavailable,
  buyPro: rejectAsUnavailable,
  restorePurchases: rejectAsUnavailable,
  isPro: rejectAsUnavailable,
};
