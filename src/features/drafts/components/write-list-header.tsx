import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/notice';
import { formatCount } from '@/utils/format-count';

import { ShortcutCard } from './shortcut-card';

interface WriteListHeaderProps {
  unreadableCount: number;
  onRetry: () => void;
  onOpenAnalyse: () => void;
  onOpenLineLibrary: () => void;
}

export function WriteListHeader({
  unreadableCount,
  onRetry,
  onOpenAnalyse,
  onOpenLineLibrary,
}: WriteListHeaderProps): ReactElement {
  return (
    <View className="gap-4 pb-4">
      <View className="flex-row flex-wrap gap-2">
        <ShortcutCard
          icon="scan-text"
          title="Analyse"
          description="Paste a passage"
          onPress={onOpenAnalyse}
        />
        <ShortcutCard
          icon="quote"
          title="Line Library"
          description="Firsts and lasts"
          onPress={onOpenLineLibrary}
        />
      </View>
      {unreadableCount > 0 && (
        <Notice
          icon="triangle-alert"
          title={`${formatCount(unreadableCount, 'saved item')} would not open`}
          message="Nothing has been removed from this phone."
          action={{ label: 'Check again', onPress: onRetry }}
        />
      )}
    </View>
  );
}
