import type { DraftVersion } from '@/services/storage/records/draft';

import type { EditorStatus } from './editor-status';

export const STATUS_LABELS: Record<EditorStatus, string> = {
  saved: 'Saved',
  unsaved: 'Editing',
  failed: 'Not saved',
  too_large: 'Too long to save',
  blank: 'New draft',
  cleared: 'Last saved text kept',
  title_only: 'Add text to save',
};

export const SAVE_FAILURE_MESSAGES = {
  failed: 'The draft could not be saved. Your text is still here. Free some space on this phone.',
  too_large:
    'The draft is too long to save. Your text is still here. Move part of it to a new draft.',
};

export const VERSION_REASON_LABELS: Record<DraftVersion['reason'], string> = {
  periodic: 'While writing',
  deletion: 'Before a large cut',
  restore: 'Before a restore',
};
