import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { LoadingView } from '@/components/loading-view';
import { useContentStore } from '@/stores/stores-context';

/** Loads the library on first use, and renders its children once it is in memory. */
export function LibraryBoundary({ children }: PropsWithChildren): ReactNode {
  const isLibraryLoaded = useContentStore((state) => state.isLibraryLoaded);
  const loadLibrary = useContentStore((state) => state.loadLibrary);

  useEffect(() => {
    void loadLibrary();
  }, [loadLibrary]);

  return isLibraryLoaded ? children : <LoadingView />;
}
