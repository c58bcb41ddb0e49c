import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatPercentage, type CanonRange } from '../../utils/describe-metrics';

interface RangeBarProps {
  value: number;
  canonRange: CanonRange;
  /** The value at the right-hand end of the axis. */
  maxValue: number;
}

/** A bullet chart: the passage's value as a bar, over the canon's range as a band. */
export function RangeBar({ value, canonRange, maxValue }: RangeBarProps): ReactElement {
  const { low, high } = canonRange;
  const toWidth = (length: number): `${number}%` => formatPercentage(length / maxValue);
  return (
    <View className="h-[18px] grow justify-center">
      <View className="absolute inset-x-0 h-px bg-border" />
      <View
        className="absolute inset-y-0 border-x border-muted-foreground bg-border"
        style={{ left: toWidth(low), width: toWidth(high - low) }}
      />
      <View className="h-1.5 bg-primary" style={{ width: toWidth(value) }} />
    </View>
  );
}
