import type { ReactElement } from 'react';

import { PressableCard } from './card';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit for a chip that navigates rather than selects. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps): ReactElement {
  const isSelectable = isSelected !== undefined;
  return (
    <PressableCard
      role={isSelectable ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      haptic={isSelectable ? 'select' : undefined}
      isSelected={isSelected}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center px-3.5 py-2"
    >
      <Text variant="caption">{label}</Text>
    </PressableCard>
  );
}
