import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import type { CanonRange } from '../../utils/describe-metrics';
import { RangeBar } from './range-bar';

const AXIS_SCALE = 1.25;

interface RangeGaugeProps {
  label: string;
  value: number;
  canonRange: CanonRange;
  valueLabel?: string;
  maxValue?: number;
}

export function RangeGauge({
  label,
  value,
  canonRange,
  valueLabel = value.toFixed(0),
  maxValue = AXIS_SCALE * Math.max(value, canonRange.high, 1),
}: RangeGaugeProps): ReactElement {
  return (
    <View accessible role="img" aria-label={`${label}: ${valueLabel}`} className="gap-2">
      <View className="flex-row items-center justify-between gap-4">
        <Text variant="footnote" tone="muted" className="shrink">
          {label}
        </Text>
        <Text variant="control">{valueLabel}</Text>
      </View>
      <RangeBar value={value} canonRange={canonRange} maxValue={maxValue} />
    </View>
  );
}
