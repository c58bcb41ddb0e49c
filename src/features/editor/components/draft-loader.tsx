import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyStateView } from '@/components/empty-state-view';
import { LoadingView } from '@/components/loading-view';
import { StackHeader } from '@/components/screen/stack-header';
import type { RootStackParamList } from '@/navigation/routes';

import { useInitialDraft } from '../hooks/use-initial-draft';
import { DraftEditor } from './draft-editor';
import { UnreadableDraft } from './unreadable-draft';

/** Mounts the editor only on a draft that was read, so that a failed read is never overwritten. */
export function DraftLoader({
  draftId,
  setup,
  selectedPhrase,
}: RootStackParamList['Editor']): ReactElement {
  const navigation = useNavigation();
  const { state, retryRead } = useInitialDraft(draftId, setup);
  if (state.status === 'found') {
    return <DraftEditor initialDraft={state.value} selectedPhrase={selectedPhrase} />;
  }
  if (state.status === 'unreadable') {
    return <UnreadableDraft draftId={draftId} onRetry={retryRead} />;
  }
  return (
    <>
      <StackHeader />
      {state.status === 'loading' ? (
        <LoadingView />
      ) : (
        <EmptyStateView
          icon="feather"
          title="This draft has gone"
          message="It was deleted from this phone."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </>
  );
}
