import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { ScreenList } from '@/components/screen/screen-list';
import { StackHeader } from '@/components/screen/stack-header';
import { ClubCard } from '@/features/book-club/components/club-card';
import { NotesLink } from '@/features/book-club/components/notes-link';
import { useContentAccess } from '@/hooks/use-content-access';
import { useOpenLibraryItem } from '@/hooks/use-open-library-item';
import type { RootScreenProps } from '@/navigation/routes';
import { useContentStore } from '@/stores/stores-context';

export function BookClubScreen({ navigation }: RootScreenProps<'BookClub'>): ReactElement {
  const clubs = useContentStore((state) => state.library.bookClub);
  const { isLocked } = useContentAccess();
  const { openClub } = useOpenLibraryItem();
  return (
    <Screen>
      <StackHeader title="Book Club" />
      <ScreenList
        data={clubs}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<NotesLink onPress={() => navigation.navigate('ClubNotes')} />}
        renderItem={({ item }) => (
          <ClubCard club={item} isLocked={isLocked(item)} onOpen={openClub} />
        )}
      />
    </Screen>
  );
}
