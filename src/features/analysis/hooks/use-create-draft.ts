import { randomUUID } from 'expo-crypto';

import { useShowToast } from '@/components/ui/toast';
import { useDraftsStore, usePasteBoxStore } from '@/stores/stores-context';

/** Returns a function that stores `body` as a new draft and resolves to its id, unless that fails. */
export function useCreateDraft(): (body: string) => Promise<string | undefined> {
  const showToast = useShowToast();
  const saveDraft = useDraftsStore((state) => state.saveDraft);
  const discardText = usePasteBoxStore((state) => state.discardText);

  return async (body) => {
    const id = randomUUID();
    try {
      await saveDraft({ id, title: '', body, createdAt: new Date().toISOString() });
      // A copy left in the paste box would go stale as the draft is revised.
      void discardText(body);
      return id;
    } catch {
      showToast('The draft could not be saved. Free some space on this phone.', 'failure');
      return undefined;
    }
  };
}
