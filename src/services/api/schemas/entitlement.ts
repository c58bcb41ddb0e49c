import { z } from 'zod';

import type { Entitlement } from '../types';

export const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: z.enum(['monthly', 'yearly', 'none']),
  expiresAt: z.iso.datetime({ offset: true }).optional(),
  willRenew: z.boolean(),
  lastVerified: z.iso.datetime({ offset: true }),
  verifiableStores: z.array(z.enum(['app_store', 'google_play'])),
}) satisfies z.ZodType<Entitlement>;
