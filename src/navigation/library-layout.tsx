import type { PropsWithChildren, ReactElement } from 'react';

import { LibraryBoundary } from '@/components/library-boundary';

/** The navigator layout of every screen that reads the library. */
export function renderLibraryLayout({ children }: PropsWithChildren): ReactElement {
  return <LibraryBoundary>{children}</LibraryBoundary>;
}
