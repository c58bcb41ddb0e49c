import type { ReactElement } from 'react';

import { formatCount } from '@/utils/format-count';

import { describeVoice, type VoiceMetrics } from '../../utils/describe-metrics';
import { ChartCard } from './chart-card';
import { RangeGauge } from './range-gauge';

export function SpeechChart({ metrics }: { metrics: VoiceMetrics }): ReactElement {
  const { narrationWordCount, speechWordCount, speechShare, canonRange } = metrics;
  const narrationRange = { low: 1 - canonRange.high, high: 1 - canonRange.low };
  return (
    <ChartCard title="Narration against speech" summary={describeVoice(metrics)}>
      <RangeGauge
        label="Narration"
        valueLabel={formatCount(narrationWordCount, 'word')}
        value={1 - speechShare}
        canonRange={narrationRange}
        maxValue={1}
      />
      <RangeGauge
        label="Speech"
        valueLabel={formatCount(speechWordCount, 'word')}
        value={speechShare}
        canonRange={canonRange}
        maxValue={1}
      />
    </ChartCard>
  );
}
