import { useNavigation } from '@react-navigation/native';

import { useShowToast } from '@/components/ui/toast';
import type { PaywallTrigger } from '@/navigation/routes';
import { useContentStore, useStores } from '@/stores/stores-context';

interface Lockable {
  premium: boolean;
}

export interface ContentAccess {
  isLocked(item: Lockable): boolean;
  /** Calls `openItem` if `item` is readable, and otherwise opens the Paywall with `trigger`. */
  openIfUnlocked(item: Lockable, trigger: PaywallTrigger, openItem: () => void): void;
  /** For locked content that is already on screen, and appears there once it is unlocked. */
  requestUnlock(trigger: PaywallTrigger): void;
}

/** Decides whether a library item can be read. */
export function useContentAccess(): ContentAccess {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { content, entitlement } = useStores();
  const libraryTier = useContentStore((state) => state.library.tier);

  function isLocked(item: Lockable): boolean {
    return item.premium && libraryTier === 'free';
  }

  /** A subscriber whose premium pack has not arrived is never sent to the Paywall. */
  async function downloadAndOpen(openItem: () => void): Promise<void> {
    showToast('Fetching the full library.', 'info');
    await content.getState().refreshPack();
    if (content.getState().library.tier === 'premium') openItem();
    else showToast('The full library has not arrived yet. It needs a connection.', 'failure');
  }

  function openIfUnlocked(item: Lockable, trigger: PaywallTrigger, openItem: () => void): void {
    if (!isLocked(item)) openItem();
    else if (entitlement.getState().tier === 'premium') void downloadAndOpen(openItem);
    else navigation.navigate('Paywall', trigger);
  }

  function requestUnlock(trigger: PaywallTrigger): void {
    openIfUnlocked({ premium: true }, trigger, () => undefined);
  }

  return { isLocked, openIfUnlocked, requestUnlock };
}
