import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { formatItemLabel } from '@/utils/library-labels';

export interface LibraryLink {
  id: string;
  /** The kind of item, such as "Essay". */
  category: string;
  title: string;
  subtitle: string;
  /** Replaces `title` for screen readers where `title` alone is ambiguous. */
  accessibleName?: string;
  isLocked: boolean;
  onPress: () => void;
}

interface LibraryRowProps {
  link: LibraryLink;
  isCategoryVisible?: boolean;
  /** Drawn beneath the subtitle. */
  children?: ReactNode;
}

/** A ruled row, like an entry in a table of contents. */
export function LibraryRow({ link, isCategoryVisible, children }: LibraryRowProps): ReactElement {
  const { category, title, subtitle, accessibleName = title, isLocked, onPress } = link;
  return (
    <Pressable
      aria-label={formatItemLabel(accessibleName, isLocked)}
      accessibilityHint={`${category}. ${subtitle}`}
      onPress={onPress}
      className="flex-row items-center gap-4 border-b border-border py-3.5"
    >
      <View className="flex-1 gap-0.5">
        {isCategoryVisible && (
          <Text variant="label" tone={isLocked ? 'muted' : 'primary'} className="mb-1">
            {category}
          </Text>
        )}
        <Text variant="subheading" tone={isLocked ? 'muted' : 'default'}>
          {title}
        </Text>
        <Text variant="subtitle" tone="muted" className="text-[16px] leading-[22px]">
          {subtitle}
        </Text>
        {children}
      </View>
      <Icon name={isLocked ? 'lock' : 'chevron-right'} color="muted-foreground" size={16} />
    </Pressable>
  );
}
