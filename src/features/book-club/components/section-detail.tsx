import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen } from '@/components/screen/screen';
import { ScrollEdgeGradient } from '@/components/screen/scroll-edge-gradient';
import { StackHeader } from '@/components/screen/stack-header';
import { useScrollPadding } from '@/components/screen/use-scroll-padding';
import { Section } from '@/components/ui/section';
import type { SectionKey } from '@/stores/club-notes-store';

import { useClubSection } from '../hooks/use-club-section';
import { NoteEditor } from './note-editor';
import { NotesBoundary } from './notes-boundary';
import { SectionActions } from './section-actions';
import { SectionGuide } from './section-guide';
import { SectionTitle } from './section-title';
import { UnavailableSectionNotice } from './unavailable-section-notice';

/** Points between the caret and the keyboard, which leave the save status in view. */
const CARET_MARGIN = 64;

export function SectionDetail({ sectionKey }: { sectionKey: SectionKey }): ReactElement {
  const { state, subject } = useClubSection(sectionKey);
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
