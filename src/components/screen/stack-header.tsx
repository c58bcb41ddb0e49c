import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { CONTENT_COLUMN_STYLE } from '@/constants/layout';

interface StackHeaderProps {
  title?: string;
  /** Draws a close button in place of the back button. */
  isModal?: boolean;
  /** One IconButton. */
  action?: ReactNode;
  /** Controls pinned beneath the title: a SegmentedControl or a SearchField. */
  children?: ReactNode;
}

export function StackHeader({ title, isModal, action, children }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="gap-3 pt-3 pb-1" style={CONTENT_COLUMN_STYLE}>
      <View className="flex-row items-center justify-between gap-3">
        <IconButton
          icon={isModal ? 'x' : 'chevron-left'}
          label={isModal ? 'Close' : 'Back'}
          onPress={() => navigation.goBack()}
        />
        {title !== undefined && (
          <Text
            role="heading"
            variant="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="shrink"
          >
            {title}
          </Text>
        )}
        <View className="min-w-10">{action}</View>
      </View>
      {children}
    </View>
  );
}
