import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { MapPreview } from '@/features/map/components/map-preview';
import type { Location } from '@/services/api/types';

const LABEL = 'Show on the map';

interface MapCardProps {
  locations: Location[];
  onPress: () => void;
}

export function MapCard({ locations, onPress }: MapCardProps): ReactElement {
  return (
    <PressableCard aria-label={LABEL} onPress={onPress} className="p-0">
      <MapPreview locations={locations} />
      <View className="flex-row items-center justify-between gap-4 border-t border-border px-4 py-3">
        <Text variant="label" className="shrink">
          {LABEL}
        </Text>
        <Icon name="arrow-right" color="primary" />
      </View>
    </PressableCard>
  );
}
