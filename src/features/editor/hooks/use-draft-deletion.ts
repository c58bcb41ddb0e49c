import { useShowToast } from '@/components/ui/toast';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';

/** Returns a function that runs `deleteDraft`, reports the outcome and then calls `onDeleted`. */
export function useDraftDeletion(
  deleteDraft: () => Promise<void>,
  onDeleted: () => void,
): () => void {
  const showToast = useShowToast();
  return useExclusiveTask(() =>
    deleteDraft().then(
      () => {
        showToast('Draft deleted.', 'success');
        onDeleted();
      },
      () => showToast('The draft could not be deleted.', 'failure'),
    ),
  );
}
