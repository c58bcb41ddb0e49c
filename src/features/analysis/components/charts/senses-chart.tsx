import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import {
  describeAtmosphere,
  describeSense,
  type AtmosphereMetrics,
} from '../../utils/describe-metrics';
import { ChartCard } from './chart-card';
import { ChartRow } from './chart-row';
import { RangeBar } from './range-bar';

export function SensesChart({ metrics }: { metrics: AtmosphereMetrics }): ReactElement {
  const { senses } = metrics;
  const maxValue = Math.max(
    1,
    ...senses.flatMap((usage) => [usage.perThousandWords, usage.canonRange.high]),
  );
  return (
    <ChartCard title="Words for each sense" summary={describeAtmosphere(metrics)}>
      <View
        accessible
        role="img"
        aria-label={senses.map(describeSense).join(' ')}
        className="gap-2"
      >
        {senses.map(({ sense, count, perThousandWords, canonRange }) => (
          <ChartRow key={sense} label={sense}>
            <RangeBar value={perThousandWords} canonRange={canonRange} maxValue={maxValue} />
            <Text variant="control" className="min-w-5 text-right">
              {count}
            </Text>
          </ChartRow>
        ))}
      </View>
    </ChartCard>
  );
}
