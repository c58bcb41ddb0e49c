import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';

import type { CompassPickerModel } from '../hooks/use-compass';

interface CompassPickerProps {
  picker: CompassPickerModel;
  index: number;
}

export function CompassPicker({ picker, index }: CompassPickerProps): ReactElement {
  return (
    <Section label={picker.title} index={index}>
      <View role="radiogroup" aria-label={picker.title} className="flex-row flex-wrap gap-2">
        {picker.labels.map((label) => (
          <Chip
            key={label}
            label={label}
            isSelected={label === picker.selectedLabel}
            onPress={() => picker.toggleLabel(label)}
          />
        ))}
      </View>
    </Section>
  );
}
