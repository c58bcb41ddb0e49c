import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { AnalysisSummary } from '@/services/storage/records/analysis';
import { useDeviceStore } from '@/stores/stores-context';
import { formatCount } from '@/utils/format-count';
import { formatRecentTime } from '@/utils/format-date';

import { useDraftTitle } from '../hooks/use-draft-title';
import { useFindingCount } from '../hooks/use-finding-count';

interface AnalysisRowProps {
  summary: AnalysisSummary;
  onDelete: (id: string) => void;
}

function formatStatus({ status, findingCount, lockedFindingCount }: AnalysisSummary): string {
  if (status !== 'done') return status === 'pending' ? 'Being read' : 'Failed';
  const findings = formatCount(findingCount, 'finding');
  return lockedFindingCount > 0 ? `${findings}, ${lockedFindingCount} more locked` : findings;
}

export function AnalysisRow({ summary, onDelete }: AnalysisRowProps): ReactElement {
  const navigation = useNavigation();
  // Renders again at midnight, when "Today" becomes "Yesterday".
  useDeviceStore((state) => state.localDate);
  const draftTitle = useDraftTitle(summary.draftId);
  const title = draftTitle ?? 'Passage without a draft';
  const findingCount = useFindingCount(summary);
  const status = formatStatus({ ...summary, findingCount });
  const date = formatRecentTime(summary.createdAt);
  return (
    <View>
      <PressableCard
        aria-label={`${title}, ${status}, ${date}`}
        accessibilityHint={summary.excerpt}
        onPress={() => navigation.navigate('AnalysisResult', { analysisId: summary.id })}
        className="gap-2"
      >
        <Text
          variant="label"
          tone={summary.status === 'failed' ? 'destructive' : 'primary'}
          className="pr-8"
        >
          {status}
        </Text>
        <Text variant="subheading" numberOfLines={2} className="pr-8">
          {draftTitle ?? summary.excerpt}
        </Text>
        {draftTitle !== undefined && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {summary.excerpt}
          </Text>
        )}
        <Text variant="footnote" tone="muted">
          {formatCount(summary.wordCount, 'word')} · {date}
        </Text>
      </PressableCard>
      <Pressable
        aria-label={`Delete analysis: ${title}, ${date}`}
        onPress={() => onDelete(summary.id)}
        className="absolute top-0 right-0 size-12 items-center justify-center"
      >
        <Icon name="trash" color="muted-foreground" size={18} />
      </Pressable>
    </View>
  );
}
