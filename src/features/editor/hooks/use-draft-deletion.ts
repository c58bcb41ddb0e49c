import { useShowToast } from '@/components/ui/toast';

/** Returns a function that runs `deleteDraft`, reports the outcome and then calls `onDeleted`. */
export function useDraftDeletion(
  deleteDraft: () => Promise<void>,
  onDeleted: () => void,
): () => void {
  const showToast = useShowToast();
  return () =>
    void deleteDraft().then(
      () => {
        showToast('Draft deleted.', 'success');
        onDeleted();
      },
      () => showToast('The draft could not be deleted.', 'failure'),
    );
}
