import type { SaveState } from '@/hooks/use-autosave';

/** `cleared` is a stored draft whose body is now blank; `title_only` was never stored. */
type ContentStatus = 'written' | 'blank' | 'cleared' | 'title_only';
export type EditorStatus = SaveState | Exclude<ContentStatus, 'written'>;

interface EditorContent {
  title: string;
  body: string;
  isStored: boolean;
}

export function isBlank(text: string): boolean {
  return !/[^\s\p{Cf}\uFFFC]/u.test(text);
}

export function getContentStatus({ title, body, isStored }: EditorContent): ContentStatus {
  if (!isBlank(body)) return 'written';
  if (isStored) return 'cleared';
  return isBlank(title) ? 'blank' : 'title_only';
}

export function isSaveFailure(status: EditorStatus): status is 'failed' | 'too_large' {
  return status === 'failed' || status === 'too_large';
}

export function getEditorStatus(contentStatus: ContentStatus, saveState: SaveState): EditorStatus {
  return contentStatus === 'written' ? saveState : contentStatus;
}
