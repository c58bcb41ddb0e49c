import type { ReactElement } from 'react';

import { EmptyStateView } from '@/components/empty-state-view';
import { LoadingView } from '@/components/loading-view';
import { ScreenList } from '@/components/screen/screen-list';
import type { DraftVersion } from '@/services/storage/records/draft';
import { formatRecentTime } from '@/utils/format-date';

import type { VersionsState } from '../hooks/use-draft-versions';
import { VERSION_REASON_LABELS } from '../utils/editor-messages';
import { ExcerptCard } from './excerpt-card';

interface VersionListProps {
  state: VersionsState;
  onSelect: (version: DraftVersion) => void;
  onRetry: () => void;
  onClose: () => void;
}

export function VersionList({ state, onSelect, onRetry, onClose }: VersionListProps): ReactElement {
  if (state.status === 'loading') return <LoadingView />;
  if (state.status === 'failed') {
    return (
      <EmptyStateView
        icon="triangle-alert"
        title="Versions would not open"
        message="They are still on this phone."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  if (state.versions.length === 0) {
    return (
      <EmptyStateView
        icon="history"
        title="No earlier versions"
        message="One is kept every ten minutes as you write, and before any large cut."
        action={{ label: 'Return to the draft', onPress: onClose }}
      />
    );
  }
  return (
    <ScreenList
      data={state.versions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ExcerptCard
          label={VERSION_REASON_LABELS[item.reason]}
          title={formatRecentTime(item.updatedAt)}
          text={item.body}
          wordCount={item.wordCount}
          onPress={() => onSelect(item)}
        />
      )}
    />
  );
}
