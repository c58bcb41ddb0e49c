import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';

interface OptionGroupProps<Option extends string> {
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  onSelect: (option: Option) => void;
}

export function OptionGroup<Option extends string>({
  label,
  options,
  selectedOption,
  onSelect,
}: OptionGroupProps<Option>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="mb-4 gap-2">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={option === selectedOption}
            onPress={() => onSelect(option)}
          />
        ))}
      </View>
    </View>
  );
}
