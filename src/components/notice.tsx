import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An inline card for a condition that lasts, such as being offline. A passing failure is a toast. */
export function Notice({ icon, title, message, action }: NoticeProps): ReactElement {
  return (
    <Card aria-live="polite" className="flex-row gap-3">
      <Icon name={icon} color="primary" />
      <View className="flex-1 gap-1">
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" tone="muted">
          {message}
        </Text>
        {action && (
          <View className="-mb-3 flex-row">
            <TextButton tone="primary" {...action} />
          </View>
        )}
      </View>
    </Card>
  );
}
