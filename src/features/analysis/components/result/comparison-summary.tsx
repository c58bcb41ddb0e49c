import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Comparison } from '@/services/storage/records/analysis';

import { describeComparison } from '../../utils/describe-comparison';
import { excludeDismissed, type ResultSection } from '../../utils/result-sections';

interface ComparisonSummaryProps {
  comparison: Comparison;
  sections: ResultSection[];
}

export function ComparisonSummary({ comparison, sections }: ComparisonSummaryProps): ReactElement {
  const findings = excludeDismissed(sections.flatMap((section) => section.findings));
  const totals = [
    { label: 'gone', count: comparison.goneFindings.length },
    { label: 'remain', count: findings.filter(({ change }) => change === 'remaining').length },
    { label: 'new', count: findings.filter(({ change }) => change === 'new').length },
  ];
  return (
    <View className="gap-2 pb-5">
      <View className="flex-row flex-wrap gap-2">
        {totals.map(({ label, count }) => (
          <Card
            key={label}
            accessible
            aria-label={`${count} ${label}`}
            className="min-w-24 grow basis-0 py-3 pr-0"
          >
            <Text variant="title">{count}</Text>
            <Text variant="label" tone="muted">
              {label}
            </Text>
          </Card>
        ))}
      </View>
      <Text variant="footnote" tone="muted">
        {describeComparison(comparison)}
      </Text>
    </View>
  );
}
