import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icons';
import { SecondaryButton } from '@/components/ui/secondary-button';
import { Text } from '@/components/ui/text';

interface EmptyStateViewProps {
  icon: IconName;
  title: string;
  message: string;
  /** Omit where the screen's footer already holds the way forward. */
  action?: { label: string; onPress: () => void };
}

/** The centred layout of every empty, offline, locked and failed state. */
export function EmptyStateView({
  icon,
  title,
  message,
  action,
}: EmptyStateViewProps): ReactElement {
  return (
    <View className="grow items-center justify-center p-6">
      <View className="size-16 items-center justify-center border border-border bg-card">
        <Icon name={icon} color="muted-foreground" size={26} />
      </View>
      <Text role="heading" variant="title" className="mt-7 text-center">
        {title}
      </Text>
      <Text tone="muted" className="mt-2 max-w-[360px] text-center">
        {message}
      </Text>
      {action && (
        <View className="mt-6">
          <SecondaryButton size="compact" {...action} />
        </View>
      )}
    </View>
  );
}
