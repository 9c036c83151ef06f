const DESCRIPTIONS = {
  offline: { tone: 'error', title: 'Connect to the internet to buy' },
  declined: {
    tone: 'error',
    title: 'The payment was declined',
    message: 'Check the payment method in your store account.',
  },
  cancelled: {
    tone: 'info',
    title: 'Purchase cancelled',
    message: "You weren't charged.",
  },
  timeout: {
    tone: 'error',
    title: 'The store is taking too long',
    message: 'If your purchase goes through, Pro unlocks by itself.',
  },
  pending: {
    tone: 'info',
    title: 'Waiting for approval',
    message: 'Pro unlocks by itself once the payment goes through.',
  },
  unavailable: {
    tone: 'info',
    title: "Purchases aren't available in this build",
  },
  unsaved: {
    tone: 'error',
    title: "Couldn't save",
    message: "Your purchase is safe. Try again to finish; you won't pay twice.",
  },
};
const UNKNOWN_DESCRIPTION = {
  tone: 'error',
  title: "The store couldn't finish",
  message: 'Please try again.',
};

/** Returns the `{ tone, title, message }` that explains a BillingError to the owner. */
export function describeBillingError(error) {
  return DESCRIPTIONS[error.code] ?? UNKNOWN_DESCRIPTION;
}
