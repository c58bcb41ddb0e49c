import { useShowToast } from '@/components/ui/toast';
import { useStores } from '@/stores/stores-context';

import { useAdapters } from './use-adapters';

/** Returns a function that opens a URL in the in-app browser, or says why it cannot. */
export function useOpenUrl(): (url: string) => void {
  const { openUrl } = useAdapters();
  const { device } = useStores();
  const showToast = useShowToast();
  return (url) => {
    if (!device.getState().isOnline) return showToast('Needs a connection', 'failure');
    openUrl(url).catch(() => showToast('That page would not open.', 'failure'));
  };
}
