import { useShowToast } from '@/components/ui/toast';
import { useAdapters } from '@/hooks/use-adapters';
import { deleteUserData } from '@/stores/create-stores';
import { useStores } from '@/stores/stores-context';

/** Returns a function that deletes every `user` record and every file left by a share. */
export function useDeleteLocalData(): () => Promise<void> {
  const { sharing } = useAdapters();
  const stores = useStores();
  const showToast = useShowToast();

  return async () => {
    const results = await Promise.allSettled([deleteUserData(stores), sharing.deleteSharedFiles()]);
    if (results.every(({ status }) => status === 'fulfilled')) {
      showToast('Your local data is deleted.', 'success');
    } else {
      showToast('Some of your data could not be deleted. Try again.', 'failure');
    }
  };
}
