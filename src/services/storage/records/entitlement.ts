import { z } from 'zod';

import { entitlementSchema } from '@/services/api/schemas/entitlement';
import type { StoreTransaction } from '@/services/billing/billing';

import type { RecordType } from '../record-type';

const snapshotSchema = z.object({
  /** The server's last response. */
  entitlement: entitlementSchema,
  /** The device clock's latest reading, in epoch milliseconds. */
  clockTimeMs: z.number(),
  /** The time against which expiry was evaluated at that reading. Only a response lowers it. */
  effectiveTimeMs: z.number(),
});

export type EntitlementSnapshot = z.infer<typeof snapshotSchema>;

export const ENTITLEMENT_RECORD: RecordType<EntitlementSnapshot> = {
  scope: 'app',
  name: 'entitlement',
  schemaVersion: 1,
  schema: snapshotSchema,
  isDerived: true,
};

export const PURCHASE_OUTBOX_RECORD: RecordType<StoreTransaction[]> = {
  scope: 'app',
  name: 'purchase-outbox',
  schemaVersion: 1,
  schema: z.array(
    z.object({
      store: entitlementSchema.shape.verifiableStores.element,
      purchaseToken: z.string(),
      transactionId: z.string().optional(),
    }),
  ),
  isDerived: true,
};
