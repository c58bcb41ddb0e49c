import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { TextButton } from '@/components/ui/text-button';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { useContentWidth } from '@/hooks/use-content-width';

import type { CompassPickerModel } from '../hooks/use-compass';

interface CompassPickerProps {
  picker: CompassPickerModel;
  index: number;
}

export function CompassPicker({ picker, index }: CompassPickerProps): ReactElement {
  const { title, labels, collapsedCount, selectedLabel, toggleLabel } = picker;
  const isTablet = useContentWidth() === MAX_CONTENT_WIDTH;
  const [isExpanded, setIsExpanded] = useState(isTablet);
  const visibleLabels = labels.filter(
    (label, labelIndex) => isExpanded || labelIndex < collapsedCount || label === selectedLabel,
  );
  const buttonLabel = isExpanded ? 'Fewer' : 'More';
  const expandButton = labels.length > collapsedCount && (
    <TextButton
      label={buttonLabel}
      aria-label={`${buttonLabel} ${title.toLowerCase()} choices`}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <Section label={title} index={index} accessory={expandButton}>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {visibleLabels.map((label) => (
          <Chip
            key={label}
            label={label}
            isSelected={label === selectedLabel}
            onPress={() => toggleLabel(label)}
          />
        ))}
      </View>
    </Section>
  );
}
