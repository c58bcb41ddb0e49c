import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { EmptyStateView } from '@/components/empty-state-view';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { StackHeader } from '@/components/screen/stack-header';
import { IconButton } from '@/components/ui/icon-button';
import { SecondaryButton } from '@/components/ui/secondary-button';
import { useDraftsStore } from '@/stores/stores-context';

import { useDraftDeletion } from '../hooks/use-draft-deletion';
import { DeleteDraftSheet } from './delete-draft-sheet';

interface UnreadableDraftProps {
  draftId: string;
  onRetry: () => void;
}

export function UnreadableDraft({ draftId, onRetry }: UnreadableDraftProps): ReactElement {
  const navigation = useNavigation();
  const deleteDraft = useDraftsStore((state) => state.deleteDraft);
  const deleteDraftAndExit = useDraftDeletion(() => deleteDraft(draftId), navigation.goBack);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <StackHeader
        action={<IconButton icon="trash" label="Delete" onPress={() => setIsSheetOpen(true)} />}
      />
      <EmptyStateView
        icon="triangle-alert"
        title="This draft would not open"
        message="It is still on this phone, and nothing has been written over it."
        action={{ label: 'Try again', onPress: onRetry }}
      />
      <ScreenFooter>
        <SecondaryButton
          label="Earlier versions"
          onPress={() => navigation.navigate('DraftVersions', { draftId })}
        />
      </ScreenFooter>
      <DeleteDraftSheet
        isOpen={isSheetOpen}
        onConfirm={deleteDraftAndExit}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
