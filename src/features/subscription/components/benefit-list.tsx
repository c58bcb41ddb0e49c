import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function BenefitList({ benefits }: { benefits: string[] }): ReactElement {
  return (
    <View role="list" className="gap-2">
      {benefits.map((benefit) => (
        <View key={benefit} role="listitem" className="flex-row gap-2">
          <View className="pt-0.5">
            <Icon name="check" color="muted-foreground" size={16} />
          </View>
          <Text variant="caption" className="flex-1">
            {benefit}
          </Text>
        </View>
      ))}
    </View>
  );
}
