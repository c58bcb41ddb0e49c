import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { StackHeader } from '@/components/screen/stack-header';
import { VersionList } from '@/features/editor/components/version-list';
import { VersionPreview } from '@/features/editor/components/version-preview';
import { useDraftVersions } from '@/features/editor/hooks/use-draft-versions';
import type { RootScreenProps } from '@/navigation/routes';
import { formatRecentTime } from '@/utils/format-date';

export function DraftVersionsScreen({
  navigation,
  route,
}: RootScreenProps<'DraftVersions'>): ReactElement {
  const { state, previewedVersion, isRestoring, ...actions } = useDraftVersions(
    route.params.draftId,
  );
  if (previewedVersion) {
    return (
      <Screen>
        <StackHeader title={formatRecentTime(previewedVersion.updatedAt)} />
        <VersionPreview
          version={previewedVersion}
          isRestoring={isRestoring}
          onRestore={actions.restoreVersion}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader title="Earlier versions" />
      <VersionList
        state={state}
        onSelect={actions.previewVersion}
        onRetry={actions.retryRead}
        onClose={navigation.goBack}
      />
    </Screen>
  );
}
