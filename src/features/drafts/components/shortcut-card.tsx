import type { ReactElement } from 'react';

import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';

interface ShortcutCardProps {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
}

export function ShortcutCard({
  icon,
  title,
  description,
  onPress,
}: ShortcutCardProps): ReactElement {
  return (
    <PressableCard
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      className="min-w-[48%] grow"
    >
      <Icon name={icon} color="primary" size={22} />
      <Text variant="subheading" className="mt-2">
        {title}
      </Text>
      <Text variant="caption" tone="muted">
        {description}
      </Text>
    </PressableCard>
  );
}
