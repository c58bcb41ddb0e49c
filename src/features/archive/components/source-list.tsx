import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

export function SourceList({ sources = [] }: { sources?: string[] }): ReactElement | null {
  if (sources.length === 0) return null;
  return (
    <Section label="Sources">
      <View className="gap-2.5">
        {sources.map((source) => (
          <Text
            key={source}
            selectable
            variant="reading"
            tone="muted"
            className="text-[16px] leading-[23px]"
          >
            {source}
          </Text>
        ))}
      </View>
    </Section>
  );
}
