import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen } from '@/components/screen/screen';
import { ScrollEdgeGradient } from '@/components/screen/scroll-edge-gradient';
import { StackHeader } from '@/components/screen/stack-header';
import { useScrollPadding } from '@/components/screen/use-scroll-padding';
import { Section } from '@/components/ui/section';
import { NoteEditor } from '@/features/book-club/components/note-editor';
import { NotesBoundary } from '@/features/book-club/components/notes-boundary';
import { SectionActions } from '@/features/book-club/components/section-actions';
import { SectionGuide } from '@/features/book-club/components/section-guide';
import { SectionTitle } from '@/features/book-club/components/section-title';
import { UnavailableSectionNotice } from '@/features/book-club/components/unavailable-section-notice';
import { useClubSection } from '@/features/book-club/hooks/use-club-section';
import type { RootScreenProps } from '@/navigation/routes';

/** Points between the caret and the keyboard, which leave the save status in view. */
const CARET_MARGIN = 64;

export function ClubSectionScreen({ route }: RootScreenProps<'ClubSection'>): ReactElement {
  const { state, subject } = useClubSection(route.params);
  return (
    <Screen>
      <StackHeader title={subject.bookTitle} />
      <ScrollEdgeGradient>
        <KeyboardAwareScrollView
          bottomOffset={CARET_MARGIN}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={useScrollPadding()}
        >
          <View className="gap-8">
            <SectionTitle subject={subject} />
            {state.status === 'open' ? (
              <SectionGuide section={state.section} />
            ) : (
              <UnavailableSectionNotice status={state.status} bookTitle={subject.bookTitle} />
            )}
            <Section label="Your notes">
              <NotesBoundary>
                <NoteEditor subject={subject} />
              </NotesBoundary>
            </Section>
            {state.status === 'open' && (
              <SectionActions club={state.club} sectionIndex={subject.sectionIndex} />
            )}
          </View>
        </KeyboardAwareScrollView>
      </ScrollEdgeGradient>
    </Screen>
  );
}
