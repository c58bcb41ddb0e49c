import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useShowToast } from '@/components/ui/toast';
import type { ItemRoute } from '@/navigation/routes';
import { useEntitlementStore, useStores } from '@/stores/stores-context';

/** Once the install is premium, downloads its library and leaves for what the user tapped. */
export function usePaywallExit(destination: ItemRoute | undefined): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const { content } = useStores();
  const isPremium = useEntitlementStore((state) => state.tier === 'premium');

  useEffect(() => {
    if (!isPremium || !isFocused) return;
    let isCancelled = false;

    async function exitPaywall(): Promise<void> {
      await content.getState().refreshPack();
      if (isCancelled) return;
      const hasLibrary = content.getState().library.tier === 'premium';
      if (hasLibrary) showToast('Premium is active.', 'success');
      else showToast('Premium is active. The full library has not arrived yet.', 'info');
      if (hasLibrary && destination) {
        navigation.dispatch(StackActions.replace(destination.name, destination.params));
      } else {
        navigation.goBack();
      }
    }

    void exitPaywall();
    return () => {
      isCancelled = true;
    };
  }, [content, destination, isFocused, isPremium, navigation, showToast]);
}
