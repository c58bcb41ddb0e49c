import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Engraving } from '@/components/engraving/engraving';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { REGION_LABELS } from '@/utils/library-labels';

import { REGION_SCENES, type Region } from '../utils/folklore-rows';

interface RegionHeaderProps {
  region: Region;
  countLabel: string;
}

export function RegionHeader({ region, countLabel }: RegionHeaderProps): ReactElement {
  return (
    <Card className="mt-6 mb-1 p-0">
      <Engraving scene={REGION_SCENES[region]} seed={region} />
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-4 px-4 py-3">
        <Text role="heading" variant="heading">
          {REGION_LABELS[region]}
        </Text>
        <Text variant="label" tone="muted">
          {countLabel}
        </Text>
      </View>
    </Card>
  );
}
