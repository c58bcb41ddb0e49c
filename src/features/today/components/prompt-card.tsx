import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Engraving } from '@/components/engraving/engraving';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Prompt } from '@/services/api/types';

type PromptContent = Omit<Prompt, 'date'>;

interface PromptCardProps {
  prompt: PromptContent | undefined;
  onPress: () => void;
}

const MISSING_PROMPT: PromptContent = {
  id: 'missing',
  scene: 'fog',
  text: 'There is no prompt for today. Begin from a mood instead.',
};

export function PromptCard({ prompt = MISSING_PROMPT, onPress }: PromptCardProps): ReactElement {
  return (
    <PressableCard
      aria-label={`Today’s prompt. ${prompt.text} Set the compass`}
      onPress={onPress}
      className="p-0"
    >
      <Engraving scene={prompt.scene} seed={prompt.id} />
      <View className="gap-2 p-4 pt-3">
        <Text variant="label" tone="primary">
          Today’s prompt
        </Text>
        <Text variant="quotation">{prompt.text}</Text>
        <View className="mt-2 flex-row items-center justify-between gap-4">
          <Text variant="label" className="shrink">
            Set the compass
          </Text>
          <Icon name="arrow-right" color="primary" />
        </View>
      </View>
    </PressableCard>
  );
}
