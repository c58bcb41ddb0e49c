import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenFooter } from '@/components/screen/screen-footer';
import { ScreenList } from '@/components/screen/screen-list';
import { PrimaryButton } from '@/components/ui/primary-button';
import { Text } from '@/components/ui/text';
import type { DraftVersion } from '@/services/storage/records/draft';
import { formatCount } from '@/utils/format-count';

import { VERSION_REASON_LABELS } from '../utils/editor-messages';

interface VersionPreviewProps {
  version: DraftVersion;
  isRestoring: boolean;
  onRestore: (version: DraftVersion) => void;
}

export function VersionPreview({
  version,
  isRestoring,
  onRestore,
}: VersionPreviewProps): ReactElement {
  const paragraphs = useMemo(() => version.body.trim().split(/[\r\n]+/), [version.body]);
  return (
    <>
      <ScreenList
        data={paragraphs}
        renderItem={({ item }) => (
          <Text selectable variant="reading" className="pb-3">
            {item}
          </Text>
        )}
        ListHeaderComponent={
          <View className="gap-2 pt-2 pb-4">
            <Text variant="label" tone="primary">
              {VERSION_REASON_LABELS[version.reason]} · {formatCount(version.wordCount, 'word')}
            </Text>
            {version.title !== '' && <Text variant="title">{version.title}</Text>}
          </View>
        }
      />
      <ScreenFooter>
        <Text variant="footnote" tone="muted" className="text-center">
          The text it replaces is kept as a version.
        </Text>
        <PrimaryButton label="Restore" isBusy={isRestoring} onPress={() => onRestore(version)} />
      </ScreenFooter>
    </>
  );
}
