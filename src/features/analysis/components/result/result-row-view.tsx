import { memo, type ReactNode } from 'react';

import type { Metrics } from '@/services/api/types';

import type { ResultFinding, ResultRow } from '../../utils/result-sections';
import { MetricChart } from '../charts/metric-chart';
import { DismissedFinding } from './dismissed-finding';
import { FindingCard } from './finding-card';
import { GoneFindings } from './gone-findings';
import { LockedSection } from './locked-section';
import { SectionHeading } from './section-heading';

interface ResultRowViewProps {
  row: ResultRow;
  metrics: Metrics | undefined;
  isSelected: boolean;
  onSelect: (key: string) => void;
  onFix: (finding: ResultFinding) => void;
  onToggleDismissal: (finding: ResultFinding) => void;
  onUnlock: () => void;
}

/** Memoised, so that a selection that follows the scroll position renders only two rows. */
export const ResultRowView = memo(function ResultRowView({
  row,
  metrics,
  isSelected,
  onSelect,
  onFix,
  onToggleDismissal,
  onUnlock,
}: ResultRowViewProps): ReactNode {
  switch (row.kind) {
    case 'heading':
      return <SectionHeading section={row.section} />;
    case 'locked':
      return <LockedSection section={row.section} onUnlock={onUnlock} />;
    case 'gone':
      return <GoneFindings findings={row.section.goneFindings} />;
    case 'chart':
      return metrics && <MetricChart section={row.section} metrics={metrics} />;
    case 'finding':
      return row.finding.dismissal ? (
        <DismissedFinding finding={row.finding} onUndo={() => onToggleDismissal(row.finding)} />
      ) : (
        <FindingCard
          finding={row.finding}
          isSelected={isSelected}
          onSelect={() => onSelect(row.key)}
          onFix={() => onFix(row.finding)}
          onDismiss={() => onToggleDismissal(row.finding)}
        />
      );
  }
});
