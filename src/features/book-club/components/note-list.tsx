import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyStateView } from '@/components/empty-state-view';
import { ScreenList } from '@/components/screen/screen-list';
import type { ClubNote } from '@/services/storage/records/club-note';
import { useClubNotesStore } from '@/stores/stores-context';

import { useUnreadableNoteCount } from '../hooks/use-unreadable-note-count';
import { NoteCard } from './note-card';
import { UnreadableNotesNotice } from './unreadable-notes-notice';

export function NoteList(): ReactElement {
  const navigation = useNavigation();
  const notes = useClubNotesStore((state) => state.notes);
  const unreadableCount = useUnreadableNoteCount();
  const sortedNotes = [...notes].sort((left, right) =>
    right.updatedAt.localeCompare(left.updatedAt),
  );

  function openNote({ clubId, sectionIndex }: ClubNote): void {
    navigation.navigate('ClubSection', { clubId, sectionIndex });
  }

  if (notes.length + unreadableCount === 0) {
    return (
      <EmptyStateView
        icon="notebook-pen"
        title="No notes yet"
        message="What you write beneath a section’s questions is gathered here."
        action={{ label: 'Choose a book', onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <ScreenList
      data={sortedNotes}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={<UnreadableNotesNotice count={unreadableCount} />}
      renderItem={({ item }) => <NoteCard note={item} onOpen={openNote} />}
    />
  );
}
