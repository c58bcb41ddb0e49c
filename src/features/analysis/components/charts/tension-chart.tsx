import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import {
  describeTension,
  describeTimeline,
  formatPercentage,
  type TensionMetrics,
} from '../../utils/describe-metrics';
import { ChartCard } from './chart-card';
import { ChartRow } from './chart-row';
import { RangeGauge } from './range-gauge';

const PACE_DIRECTIONS = ['faster', 'slower'] as const;

export function TensionChart({ metrics }: { metrics: TensionMetrics }): ReactElement {
  const { fearPositions, paceChanges, fearPerThousandWords, canonRange } = metrics;
  const series = [
    { label: 'fear', positions: fearPositions, color: 'bg-primary' },
    ...PACE_DIRECTIONS.map((label) => ({
      label,
      positions: paceChanges
        .filter(({ direction }) => direction === label)
        .map(({ position }) => position),
      color: 'bg-muted-foreground',
    })),
  ];
  return (
    <ChartCard title="Named fear and changes of pace" summary={describeTension(metrics)}>
      <View accessible role="img" aria-label={describeTimeline(metrics)} className="gap-2">
        {series.map(({ label, positions, color }) => (
          <ChartRow key={label} label={label}>
            <View className="h-[18px] grow justify-center">
              <View className="h-px bg-border" />
              {positions.map((position, index) => (
                <View
                  key={index}
                  className={`absolute inset-y-0 -ml-0.5 w-1 ${color}`}
                  style={{ left: formatPercentage(position) }}
                />
              ))}
            </View>
          </ChartRow>
        ))}
        <ChartRow label="">
          <Text variant="footnote" tone="muted" className="grow">
            Start
          </Text>
          <Text variant="footnote" tone="muted">
            End
          </Text>
        </ChartRow>
      </View>
      <RangeGauge
        label="Fear words per 1,000 words"
        value={fearPerThousandWords}
        canonRange={canonRange}
      />
    </ChartCard>
  );
}
