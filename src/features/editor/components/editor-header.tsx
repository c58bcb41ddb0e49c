import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StackHeader } from '@/components/screen/stack-header';
import { IconButton } from '@/components/ui/icon-button';
import { TextButton } from '@/components/ui/text-button';

interface EditorHeaderProps {
  /** Undefined until the draft has been analysed. */
  onOpenFindings: (() => void) | undefined;
  onOpenMenu: () => void;
}

export function EditorHeader({ onOpenFindings, onOpenMenu }: EditorHeaderProps): ReactElement {
  return (
    <StackHeader
      action={
        <View className="h-10 flex-row items-center gap-5">
          {onOpenFindings && (
            <TextButton label="Findings" tone="primary" onPress={onOpenFindings} />
          )}
          <IconButton icon="ellipsis" label="More" onPress={onOpenMenu} />
        </View>
      }
    />
  );
}
