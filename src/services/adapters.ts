import type { ComponentType } from 'react';

import type { ApiClient } from './api/api-client';
import type { ContentPack } from './api/types';
import type { Billing } from './billing/billing';
import type { Connectivity } from './connectivity';
import type { Notifier } from './notifier/notifier';
import type { Sharing } from './sharing/sharing';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { TimePickerProps } from './time-picker/time-picker';

/** Everything outside JavaScript that the app depends on. An entry point passes these to App. */
export interface Adapters {
  api: ApiClient;
  billing: Billing;
  connectivity: Connectivity;
  notifier: Notifier;
  sharing: Sharing;
  storage: KeyValueStorage;
  loadBundledPack: () => ContentPack;
  /** Opens `url` in the in-app browser. */
  openUrl: (url: string) => Promise<unknown>;
  TimePicker: ComponentType<TimePickerProps>;
}
