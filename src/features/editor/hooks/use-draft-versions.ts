import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useShowToast } from '@/components/ui/toast';
import type { RootNavigation } from '@/navigation/routes';
import type { DraftVersion } from '@/services/storage/records/draft';
import { useStores } from '@/stores/stores-context';

export type VersionsState =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; versions: DraftVersion[] };

interface DraftVersions {
  state: VersionsState;
  previewedVersion: DraftVersion | undefined;
  isRestoring: boolean;
  retryRead(): void;
  previewVersion(version: DraftVersion): void;
  restoreVersion(version: DraftVersion): void;
}

export function useDraftVersions(draftId: string): DraftVersions {
  const navigation = useNavigation<RootNavigation>();
  const showToast = useShowToast();
  const { drafts } = useStores();
  const [state, setState] = useState<VersionsState>({ status: 'loading' });
  const [previewedVersion, setPreviewedVersion] = useState<DraftVersion>();
  const [isRestoring, setIsRestoring] = useState(false);

  useEffect(() => {
    if (state.status !== 'loading') return;
    drafts
      .getState()
      .readVersions(draftId)
      .then(
        (versions) => setState({ status: 'loaded', versions }),
        () => setState({ status: 'failed' }),
      );
  }, [draftId, drafts, state.status]);

  // Going back from a preview returns to the list; navigation to a named screen proceeds.
  usePreventRemove(previewedVersion !== undefined, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setPreviewedVersion(undefined);
    else navigation.dispatch(action);
  });

  async function restoreVersion(version: DraftVersion): Promise<void> {
    setIsRestoring(true);
    try {
      await drafts.getState().restoreVersion(version);
      showToast('Version restored.', 'success');
      navigation.popTo('Editor', { draftId });
    } catch {
      setIsRestoring(false);
      showToast('That version could not be restored. The draft is unchanged.', 'failure');
    }
  }

  return {
    state,
    previewedVersion,
    isRestoring,
    retryRead: () => setState({ status: 'loading' }),
    previewVersion: setPreviewedVersion,
    restoreVersion,
  };
}
