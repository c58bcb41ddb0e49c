import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface SentenceRowProps {
  text: string;
  isSelected: boolean;
  onPress: () => void;
}

export function SentenceRow({ text, isSelected, onPress }: SentenceRowProps): ReactElement {
  return (
    <PressableCard
      role="checkbox"
      aria-label={text}
      aria-checked={isSelected}
      isSelected={isSelected}
      haptic="select"
      onPress={onPress}
      className="flex-row gap-3 py-3"
    >
      <Text variant="reading" className="flex-1 text-[17px] leading-[25px]">
        {text}
      </Text>
      <View className="w-[18px] pt-1">
        {isSelected && <Icon name="check" color="primary" size={18} />}
      </View>
    </PressableCard>
  );
}
