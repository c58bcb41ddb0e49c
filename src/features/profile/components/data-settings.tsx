import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { Notice } from '@/components/notice';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';

import { useDeleteLocalData } from '../hooks/use-delete-local-data';
import { useExport } from '../hooks/use-export';
import { SettingsGroup } from './settings-group';

export function DataSettings(): ReactElement {
  const { isExporting, omissionMessage, exportWriting, clearOmission } = useExport();
  const deleteLocalData = useDeleteLocalData();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    clearOmission();
    void deleteLocalData();
  }

  return (
    <View className="gap-2">
      <SettingsGroup>
        <View className="gap-1 py-4">
          <Text variant="subheading">Kept only on this phone</Text>
          <Text variant="caption" tone="muted">
            There is no cloud copy and no backup. A lost phone means lost drafts, unless you have
            exported them.
          </Text>
        </View>
        <ListRow
          icon="share"
          label="Export drafts and notes"
          description={isExporting ? 'Preparing the file' : 'As one text file'}
          disabled={isExporting}
          onPress={exportWriting}
        />
      </SettingsGroup>
      {omissionMessage !== undefined && (
        <Notice icon="triangle-alert" title="The export is incomplete" message={omissionMessage} />
      )}
      <SettingsGroup>
        <ListRow
          isDestructive
          icon="trash"
          label="Delete all local data"
          onPress={() => setIsConfirming(true)}
        />
      </SettingsGroup>
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Delete all local data?"
        message="Every draft, earlier version, analysis and note is deleted, with your book club progress. This cannot be undone, so export first if you want a copy. Your subscription and the library stay."
        confirmLabel="Delete everything"
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
