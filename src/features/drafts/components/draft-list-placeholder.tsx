import type { ReactElement } from 'react';

import { EmptyStateView } from '@/components/empty-state-view';
import { LoadingView } from '@/components/loading-view';

import type { DraftListStatus } from '../utils/get-draft-list-status';

interface DraftListPlaceholderProps {
  status: Exclude<DraftListStatus, 'loaded'>;
  onRetry: () => void;
  onClearSearch: () => void;
}

export function DraftListPlaceholder({
  status,
  onRetry,
  onClearSearch,
}: DraftListPlaceholderProps): ReactElement {
  switch (status) {
    case 'loading':
      return <LoadingView />;
    case 'empty':
      return (
        <EmptyStateView
          icon="feather"
          title="No drafts yet"
          message="What you write stays on this phone."
        />
      );
    case 'no_match':
      return (
        <EmptyStateView
          icon="search-x"
          title="No draft matches"
          message="Every title and every line was searched."
          action={{ label: 'Show all drafts', onPress: onClearSearch }}
        />
      );
    case 'failed':
      return (
        <EmptyStateView
          icon="triangle-alert"
          title="Drafts would not open"
          message="They are still on this phone."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      );
  }
}
