import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { PrimaryButton } from '@/components/ui/primary-button';
import { Text } from '@/components/ui/text';
import type { FolkloreEntry, Location } from '@/services/api/types';
import { createExcerpt } from '@/utils/create-excerpt';
import { formatItemLabel } from '@/utils/library-labels';
import { removeMarkdown } from '@/utils/remove-markdown';

import type { IsLocked } from '../utils/labels';

/** More characters than three lines hold at the widest. */
const EXCERPT_LENGTH = 320;

interface LocationSummaryProps {
  location: Location;
  relatedFolklore: FolkloreEntry[];
  isLocked: IsLocked;
  onOpenLocation: (location: Location) => void;
  onOpenFolkloreEntry: (entry: FolkloreEntry) => void;
}

export function LocationSummary({
  location,
  relatedFolklore,
  isLocked,
  onOpenLocation,
  onOpenFolkloreEntry,
}: LocationSummaryProps): ReactElement {
  const excerpt = createExcerpt(removeMarkdown(location.story ?? ''), EXCERPT_LENGTH);
  return (
    <View className="gap-4">
      <View className="gap-1">
        <Text variant="label" tone="primary">
          {location.country}
        </Text>
        <Text role="heading" variant="title">
          {location.name}
        </Text>
        {excerpt !== '' && (
          <Text variant="reading" numberOfLines={3} className="mt-2 text-[18px] leading-[26px]">
            {excerpt}
          </Text>
        )}
      </View>
      {relatedFolklore.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {relatedFolklore.map((entry) => (
            <PressableCard
              key={entry.id}
              aria-label={formatItemLabel(entry.name, isLocked(entry))}
              onPress={() => onOpenFolkloreEntry(entry)}
              className="min-h-11 max-w-full flex-row items-center gap-2 px-3.5 py-2"
            >
              <Text variant="caption" className="shrink">
                {entry.name}
              </Text>
              {isLocked(entry) && <Icon name="lock" color="muted-foreground" size={14} />}
            </PressableCard>
          ))}
        </View>
      )}
      <PrimaryButton
        label={isLocked(location) ? 'Unlock the story' : 'Read the story'}
        onPress={() => onOpenLocation(location)}
      />
    </View>
  );
}
