import { entitlementSchema } from '@/services/api/schemas/entitlement';
import type { Entitlement } from '@/services/api/types';

import type { RecordType } from '../record-type';

export const ENTITLEMENT_RECORD: RecordType<Entitlement> = {
  scope: 'app',
  name: 'entitlement',
  schemaVersion: 1,
  schema: entitlementSchema,
};
