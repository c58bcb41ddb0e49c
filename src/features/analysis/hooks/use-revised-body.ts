import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Analysis } from '@/services/storage/records/analysis';
import type { Draft } from '@/services/storage/records/draft';
import { useDraftsStore } from '@/stores/stores-context';

/** The linked draft's body, if it was saved after the analysis. It is read again on focus. */
export function useRevisedBody({ draftId, createdAt }: Analysis): string | undefined {
  const isFocused = useIsFocused();
  const readDraft = useDraftsStore((state) => state.readDraft);
  const [draft, setDraft] = useState<Draft>();

  useEffect(() => {
    if (isFocused && draftId) void readDraft(draftId).then(({ value }) => setDraft(value));
  }, [draftId, isFocused, readDraft]);

  return draft && draft.id === draftId && draft.updatedAt > createdAt ? draft.body : undefined;
}
