import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Pressable } from './pressable';
import { Text } from './text';

const getSegmentClassName = tv({
  base: 'min-h-11 grow items-center justify-center border-b-2 border-transparent px-1.5 pt-0.5',
  variants: { isSelected: { true: 'border-primary bg-muted' } },
});

export interface Segment<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row flex-wrap border border-border">
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            haptic="select"
            onPress={() => onSelect(value)}
            className={getSegmentClassName({ isSelected })}
          >
            <Text variant="control" tone={isSelected ? 'default' : 'muted'}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
