import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Stores } from './create-stores';

export const StoresContext = createContext<Stores | null>(null);

/** The store instances, for reading state or calling actions without subscribing. */
export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext ancestor.');
  return stores;
}

type SelectorHook<State> = <Slice>(selector: (state: State) => Slice) => Slice;

function createSelectorHook<State>(
  getStore: (stores: Stores) => StoreApi<State>,
): SelectorHook<State> {
  return function useSelector(selector) {
    return useStore(getStore(useStores()), selector);
  };
}

export const useAnalysesStore = createSelectorHook((stores) => stores.analyses);
export const useClubNotesStore = createSelectorHook((stores) => stores.clubNotes);
export const useContentStore = createSelectorHook((stores) => stores.content);
export const useDeviceStore = createSelectorHook((stores) => stores.device);
export const useDismissalsStore = createSelectorHook((stores) => stores.dismissals);
export const useDraftsStore = createSelectorHook((stores) => stores.drafts);
export const useEntitlementStore = createSelectorHook((stores) => stores.entitlement);
export const usePasteBoxStore = createSelectorHook((stores) => stores.pasteBox);
export const useQuotaStore = createSelectorHook((stores) => stores.quota);
export const useSettingsStore = createSelectorHook((stores) => stores.settings);
