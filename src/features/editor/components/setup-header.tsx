import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SOURCE_LABELS } from '@/constants/draft-sources';
import type { DraftSetup } from '@/services/storage/records/draft';

interface SetupHeaderProps {
  setup: DraftSetup;
  isExpanded: boolean;
  onToggle: () => void;
}

/** The draft's source and compass settings. Renders nothing for a draft that has neither. */
export function SetupHeader({
  setup,
  isExpanded,
  onToggle,
}: SetupHeaderProps): ReactElement | null {
  const { source, mood, form, constraint } = setup;
  const compassLabel = [mood, form, constraint].filter(Boolean).join(' · ');
  const label = compassLabel || (source && SOURCE_LABELS[source.kind]);
  if (!label) return null;

  const maxLineCount = isExpanded ? undefined : 1;
  return (
    <PressableCard
      aria-label={source ? `${label}. ${source.text}` : label}
      aria-expanded={isExpanded}
      onPress={onToggle}
      className="mb-4 min-h-11 flex-row items-center gap-3 py-2.5"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="label" tone="muted" numberOfLines={maxLineCount}>
          {label}
        </Text>
        {source && (
          <Text
            variant="subtitle"
            tone="muted"
            numberOfLines={maxLineCount}
            className="text-[16px] leading-[22px]"
          >
            {source.text}
          </Text>
        )}
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted-foreground" size={18} />
    </PressableCard>
  );
}
