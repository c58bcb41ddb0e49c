import { z } from 'zod';

import type { RecordType } from '../record-type';

const settingsSchema = z.object({
  promptTime: z.iso.time({ precision: -1 }),
  notificationsOn: z.boolean(),
  theme: z.enum(['dark', 'light', 'system']),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  promptTime: '08:00',
  notificationsOn: false,
  theme: 'dark',
};

export const SETTINGS_RECORD: RecordType<Settings> = {
  scope: 'app',
  name: 'settings',
  schemaVersion: 1,
  schema: settingsSchema,
};
