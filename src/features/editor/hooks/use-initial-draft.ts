import { useEffect, useState } from 'react';

import type { DraftSetup } from '@/services/storage/records/draft';
import type { DraftInput } from '@/stores/drafts-store';
import { useStores } from '@/stores/stores-context';

type InitialDraftState =
  { status: 'loading' | 'missing' | 'unreadable' } | { status: 'found'; value: DraftInput };

interface InitialDraft {
  state: InitialDraftState;
  retryRead(): void;
}

/** Reads the draft once, at mount. A new draft opens without waiting for storage. */
export function useInitialDraft(draftId: string, setup: DraftSetup | undefined): InitialDraft {
  const { drafts } = useStores();
  const [state, setState] = useState<InitialDraftState>(() => {
    const isStored = drafts.getState().summaries.some(({ id }) => id === draftId);
    if (!setup || isStored) return { status: 'loading' };
    const createdAt = new Date().toISOString();
    return { status: 'found', value: { ...setup, id: draftId, title: '', body: '', createdAt } };
  });

  useEffect(() => {
    if (state.status === 'loading') void drafts.getState().readDraft(draftId).then(setState);
  }, [draftId, drafts, state.status]);

  return { state, retryRead: () => setState({ status: 'loading' }) };
}
