import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Engraving } from '@/components/engraving/engraving';
import { Text } from '@/components/ui/text';

import type { PaywallCopy } from '../utils/paywall-copy';

interface PaywallHeadingProps {
  copy: PaywallCopy;
  hasArtwork: boolean;
}

export function PaywallHeading({ copy, hasArtwork }: PaywallHeadingProps): ReactElement {
  return (
    <View className="items-center">
      {hasArtwork && (
        <View className="mb-2 w-full">
          <Engraving scene={copy.scene} seed={copy.artworkSeed} />
        </View>
      )}
      <Text role="heading" variant="title" numberOfLines={2} className="text-center">
        {copy.title}
      </Text>
      {copy.subtitle !== undefined && (
        <Text variant="subtitle" tone="muted" className="text-center">
          {copy.subtitle}
        </Text>
      )}
    </View>
  );
}
