import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { Easing, FadeIn } from 'react-native-reanimated';

import { DURATION_MS, SECTION_DELAY_MS } from '@/constants/motion';

import { Text } from './text';

const EASE_OUT = Easing.bezier(0, 0, 0.58, 1);

interface SectionProps {
  children: ReactNode;
  label?: string;
  /** Drawn opposite the label: a TextButton or a count. */
  accessory?: ReactNode;
  /** The section's position on its screen, which delays its entrance. */
  index?: number;
}

export function Section({ children, label, accessory, index = 0 }: SectionProps): ReactElement {
  const entering = FadeIn.duration(DURATION_MS.long)
    .delay(index * SECTION_DELAY_MS)
    .easing(EASE_OUT);
  return (
    <Animated.View entering={entering}>
      {label !== undefined && (
        <View className="mb-3 flex-row items-center justify-between gap-4">
          <Text role="heading" variant="label" tone="muted" className="shrink">
            {label}
          </Text>
          <View className="-my-3.5">{accessory}</View>
        </View>
      )}
      {children}
    </Animated.View>
  );
}
