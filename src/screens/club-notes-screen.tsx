import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { StackHeader } from '@/components/screen/stack-header';
import { NoteList } from '@/features/book-club/components/note-list';
import { NotesBoundary } from '@/features/book-club/components/notes-boundary';

export function ClubNotesScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Your notes" />
      <NotesBoundary>
        <NoteList />
      </NotesBoundary>
    </Screen>
  );
}
