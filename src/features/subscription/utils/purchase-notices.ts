/** Shown on both the Paywall and Profile. */
export const PURCHASE_NOTICES = {
  pending: {
    title: 'Waiting for approval',
    message: 'Premium opens by itself once the payment is approved.',
  },
  unrecorded: {
    title: 'Your purchase is safe',
    message: 'It is not confirmed yet. Irongall keeps trying, and you will not be charged twice.',
  },
} as const;
