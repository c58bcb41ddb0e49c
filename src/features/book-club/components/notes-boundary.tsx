import type { PropsWithChildren, ReactNode } from 'react';

import { EmptyStateView } from '@/components/empty-state-view';
import { LoadingView } from '@/components/loading-view';
import { useClubNotesStore } from '@/stores/stores-context';

/** Renders its children once the notes are read, so that a failed read never looks like no notes. */
export function NotesBoundary({ children }: PropsWithChildren): ReactNode {
  const loadStatus = useClubNotesStore((state) => state.loadStatus);
  const loadNotes = useClubNotesStore((state) => state.loadNotes);
  if (loadStatus === 'loaded') return children;
  if (loadStatus === 'loading') return <LoadingView />;
  return (
    <EmptyStateView
      icon="triangle-alert"
      title="Your notes would not open"
      message="They are still on this phone."
      action={{ label: 'Try again', onPress: loadNotes }}
    />
  );
}
