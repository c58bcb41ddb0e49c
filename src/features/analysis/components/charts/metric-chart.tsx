import type { ReactNode } from 'react';

import type { Metrics } from '@/services/api/types';

import { excludeDismissed, type ResultSection } from '../../utils/result-sections';
import { SensesChart } from './senses-chart';
import { SentenceChart } from './sentence-chart';
import { SpeechChart } from './speech-chart';
import { TensionChart } from './tension-chart';

interface MetricChartProps {
  section: ResultSection;
  metrics: Metrics;
}

export function MetricChart({ section, metrics }: MetricChartProps): ReactNode {
  const { atmosphere, voice, tension, rhythm } = metrics;
  switch (section.dimension) {
    case 'atmosphere':
      return <SensesChart metrics={atmosphere} />;
    case 'voice':
      return voice && <SpeechChart metrics={voice} />;
    case 'tension':
      return tension && <TensionChart metrics={tension} />;
    case 'rhythm':
      return (
        rhythm && <SentenceChart metrics={rhythm} findings={excludeDismissed(section.findings)} />
      );
  }
}
