import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BookHeader } from '@/components/library/book-header';
import { Screen } from '@/components/screen/screen';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { StackHeader } from '@/components/screen/stack-header';
import { PrimaryButton } from '@/components/ui/primary-button';
import { SecondaryButton } from '@/components/ui/secondary-button';
import { useGutenbergAction } from '@/hooks/use-gutenberg-action';
import type { BookClub } from '@/services/api/types';
import { findNote } from '@/stores/club-notes-store';
import { useClubNotesStore } from '@/stores/stores-context';
import { formatByline } from '@/utils/library-labels';

import { useReadingProgress } from '../hooks/use-reading-progress';
import { ProgressBar } from './progress-bar';
import { SectionRow } from './section-row';

export function ClubDetail({ club }: { club: BookClub }): ReactElement {
  const navigation = useNavigation();
  const notes = useClubNotesStore((state) => state.notes);
  const gutenbergAction = useGutenbergAction(club.gutenbergId);
  const progress = useReadingProgress(club);
  const { readFlags, nextSection } = progress;

  function openSection(sectionIndex: number): void {
    navigation.navigate('ClubSection', { clubId: club.id, sectionIndex });
  }

  const sectionRows = club.sections?.map(({ title }, sectionIndex) => (
    <SectionRow
      key={sectionIndex}
      title={title}
      sectionIndex={sectionIndex}
      isRead={readFlags[sectionIndex] === true}
      hasNote={findNote(notes, { clubId: club.id, sectionIndex }) !== undefined}
      onOpen={openSection}
    />
  ));

  return (
    <Screen>
      <StackHeader title="Book Club" />
      <ScreenScrollView>
        <BookHeader bookId={club.bookId} title={club.bookTitle} byline={formatByline(club)} />
        <View>
          <ProgressBar progress={progress} />
          {sectionRows}
        </View>
        {gutenbergAction && (
          <SecondaryButton size="compact" icon="book-open" {...gutenbergAction} />
        )}
      </ScreenScrollView>
      {nextSection && (
        <ScreenFooter>
          <PrimaryButton
            label={nextSection.actionLabel}
            onPress={() => openSection(nextSection.index)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
