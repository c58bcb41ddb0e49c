import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PageTitle } from '@/components/library/page-title';
import { Text } from '@/components/ui/text';

import type { NoteSubject } from '../hooks/use-club-section';
import { splitSectionTitle } from '../utils/split-section-title';

export function SectionTitle({ subject }: { subject: NoteSubject }): ReactElement {
  const { chapters, name } = splitSectionTitle(subject.sectionTitle);
  return (
    <View className="-mb-3 gap-1.5 pt-4">
      <Text variant="label" tone="primary">
        Section {subject.sectionIndex + 1}
      </Text>
      <PageTitle title={name} />
      {chapters !== undefined && (
        <Text variant="subtitle" tone="muted">
          {chapters}
        </Text>
      )}
    </View>
  );
}
