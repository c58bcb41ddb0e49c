import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/notice';
import { useClubNotesStore } from '@/stores/stores-context';
import { formatCount } from '@/utils/format-count';

export function UnreadableNotesNotice({ count }: { count: number }): ReactElement | null {
  const loadNotes = useClubNotesStore((state) => state.loadNotes);
  if (count === 0) return null;
  return (
    <View className="mb-2">
      <Notice
        icon="triangle-alert"
        title={`${formatCount(count, 'note')} would not open`}
        message="Nothing has been deleted from this phone."
        action={{ label: 'Try again', onPress: loadNotes }}
      />
    </View>
  );
}
