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

  /**
   * For a subscriber without the premium pack. The entitlement is checked first, because the
   * server may have lost its link to this install, or the subscription may have ended.
   */
  async function downloadAndOpen(trigger: PaywallTrigger, openItem: () => void): Promise<void> {
    showToast('Fetching the full library.', 'info');
    await entitlement.getState().refreshEntitlement();
    await content.getState().refreshPack();
    if (!navigation.isFocused()) return;
    if (content.getState().library.tier === 'premium') openItem();
    else if (entitlement.getState().tier === 'free') navigation.navigate('Paywall', trigger);
    else showToast('The full library has not arrived yet. It needs a connection.', 'failure');
  }

  function openIfUnlocked(item: Lockable, trigger: PaywallTrigger, openItem: () => void): void {
    // The second tap of a double tap arrives after the first has opened a screen.
    if (!navigation.isFocused()) return;
    if (!isLocked(item)) openItem();
    else if (entitlement.getState().tier === 'premium') void downloadAndOpen(trigger, openItem);
    else navigation.navigate('Paywall', trigger);
  }

  function requestUnlock(trigger: PaywallTrigger): void {
    openIfUnlocked({ premium: true }, trigger, () => undefined);
  }

  return { isLocked, openIfUnlocked, requestUnlock };
}
