import { useState } from 'react';

import { useLibraryItem, type UnavailableStatus } from '@/hooks/use-library-item';
import type { BookClub } from '@/services/api/types';
import { findNote, type ClubNoteInput, type SectionKey } from '@/stores/club-notes-store';
import { useStores } from '@/stores/stores-context';

export type ClubSection = NonNullable<BookClub['sections']>[number];
export type NoteSubject = Omit<ClubNoteInput, 'body'>;

type SectionState =
  { status: 'open'; club: BookClub; section: ClubSection } | { status: UnavailableStatus };

interface ClubSectionModel {
  state: SectionState;
  /** Fixed when the screen opens, so that a note outlives its section being locked or removed. */
  subject: NoteSubject;
}

function useSectionState({ clubId, sectionIndex }: SectionKey): SectionState {
  const clubState = useLibraryItem((library) => library.bookClub, clubId);
  if (clubState.status !== 'open') return clubState;
  const section = clubState.item.sections?.[sectionIndex];
  return section ? { status: 'open', club: clubState.item, section } : { status: 'missing' };
}

export function useClubSection(sectionKey: SectionKey): ClubSectionModel {
  const { clubNotes } = useStores();
  const state = useSectionState(sectionKey);
  const [subject] = useState((): NoteSubject => {
    if (state.status === 'open') {
      return { ...sectionKey, bookTitle: state.club.bookTitle, sectionTitle: state.section.title };
    }
    const note = findNote(clubNotes.getState().notes, sectionKey);
    return {
      ...sectionKey,
      bookTitle: note?.bookTitle ?? 'Book Club',
      sectionTitle: note?.sectionTitle ?? `Section ${sectionKey.sectionIndex + 1}`,
    };
  });
  return { state, subject };
}
