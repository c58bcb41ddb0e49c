import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Ornament } from '@/components/library/ornament';
import { Prose } from '@/components/prose';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

import type { ClubSection } from '../hooks/use-club-section';

/** A section's introduction and its questions. */
export function SectionGuide({ section }: { section: ClubSection }): ReactElement {
  return (
    <View className="gap-8">
      <Prose markdown={section.introduction} />
      <Ornament />
      <Section label="Questions">
        <View className="gap-5">
          {section.questions.map((question, index) => (
            <View key={index} className="flex-row gap-2">
              <Text variant="reading" tone="primary" className="min-w-5">
                {index + 1}.
              </Text>
              <Text selectable variant="reading" className="flex-1">
                {question}
              </Text>
            </View>
          ))}
        </View>
      </Section>
    </View>
  );
}
