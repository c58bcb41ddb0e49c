import type { PaidPlan } from '@/services/billing/billing';

export const ANALYSIS_MODES = ['server', 'ok', 'slow', 'error', 'refuse'] as const;
export const CONTENT_MODES = ['server', 'fixed'] as const;
export const SUBSCRIPTION_STATES = [
  'active',
  'cancelled',
  'expired',
  'refunded',
  'pending',
] as const;
export const PURCHASE_OUTCOMES = ['purchased', 'pending', 'cancelled', 'failed'] as const;
export const PERMISSION_RESPONSES = ['granted', 'denied'] as const;

/** How the fakes behave. The development menu and the tests both set it. */
export interface Scenario {
  isOnline: boolean;
  analysisMode: (typeof ANALYSIS_MODES)[number];
  contentMode: (typeof CONTENT_MODES)[number];
  isStoreAvailable: boolean;
  /** The result of the next purchase. */
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
  /** What the store account holds. */
  subscription: { id: string; plan: PaidPlan; state: (typeof SUBSCRIPTION_STATES)[number] } | null;
  /** The user's answer when a fake notifier asks for permission. */
  permissionResponse: (typeof PERMISSION_RESPONSES)[number];
}

export const DEFAULT_SCENARIO: Scenario = {
  isOnline: true,
  analysisMode: 'server',
  contentMode: 'server',
  isStoreAvailable: true,
  purchaseOutcome: 'purchased',
  subscription: null,
  permissionResponse: 'granted',
};

export const SCENARIO_STORAGE_KEY = 'dev:scenario';
