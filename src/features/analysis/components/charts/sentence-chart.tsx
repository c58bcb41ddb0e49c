import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useThemeColor } from '@/hooks/use-theme-color';
import type { Finding } from '@/services/api/types';
import type { TextRange } from '@/utils/text-diff';

import { describeRhythm, type RhythmMetrics } from '../../utils/describe-metrics';
import { ChartCard } from './chart-card';
import { RangeGauge } from './range-gauge';

const CHART_HEIGHT = 108;
const BAR_WIDTH_RATIO = 0.74;
/** Keeps the bars of a passage with few sentences narrow. */
const MIN_COLUMN_COUNT = 12;

interface SentenceChartProps {
  metrics: RhythmMetrics;
  /** The sentences that these quote, or whose run they fault, are drawn in the accent colour. */
  findings: Finding[];
}

export function SentenceChart({ metrics, findings }: SentenceChartProps): ReactElement {
  const { sentences, meanWordCount, canonRange } = metrics;
  const faultedStyle = { fill: useThemeColor('primary') };
  const plainStyle = { fill: useThemeColor('muted-foreground'), fillOpacity: 0.6 };
  const wordCounts = sentences.map(({ wordCount }) => wordCount);
  const maxWordCount = Math.max(1, ...wordCounts);
  const viewBox = `0 0 ${Math.max(sentences.length, MIN_COLUMN_COUNT)} ${maxWordCount}`;
  const legend = findings.length > 0 ? ' Highlighted columns are the sentences faulted above.' : '';

  function isFaulted(sentence: TextRange): boolean {
    return findings.some(
      ({ start, end, runEnd = end }) => start < sentence.end && sentence.start < runEnd,
    );
  }

  return (
    <ChartCard title="Words in each sentence" summary={describeRhythm(metrics) + legend}>
      <View
        accessible
        role="img"
        aria-label={`Words in each sentence, in order: ${wordCounts.join(', ')}.`}
        className="border-b border-border"
      >
        <Svg width="100%" height={CHART_HEIGHT} viewBox={viewBox} preserveAspectRatio="none">
          {sentences.map((sentence, index) => (
            <Rect
              key={sentence.start}
              x={index}
              y={maxWordCount - sentence.wordCount}
              width={BAR_WIDTH_RATIO}
              height={sentence.wordCount}
              {...(isFaulted(sentence) ? faultedStyle : plainStyle)}
            />
          ))}
        </Svg>
      </View>
      <RangeGauge
        label="Words in the average sentence"
        value={meanWordCount}
        canonRange={canonRange}
      />
    </ChartCard>
  );
}
