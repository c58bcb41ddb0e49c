import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

import { splitSectionTitle } from '../utils/split-section-title';

interface SectionRowProps {
  title: string;
  sectionIndex: number;
  isRead: boolean;
  hasNote: boolean;
  onOpen: (sectionIndex: number) => void;
}

export function SectionRow({
  title,
  sectionIndex,
  isRead,
  hasNote,
  onOpen,
}: SectionRowProps): ReactElement {
  const { chapters, name } = splitSectionTitle(title);
  const hint = `${isRead ? 'Read' : 'Unread'}${hasNote ? ', with a note' : ''}`;
  return (
    <Pressable
      aria-label={title}
      accessibilityHint={hint}
      onPress={() => onOpen(sectionIndex)}
      className="flex-row items-center gap-3 border-b border-border py-3.5"
    >
      <Text variant="heading" tone={isRead ? 'primary' : 'muted'} className="min-w-6">
        {sectionIndex + 1}
      </Text>
      <View className="flex-1 gap-0.5">
        <Text variant="subheading">{name}</Text>
        {chapters !== undefined && (
          <Text variant="caption" tone="muted">
            {chapters}
          </Text>
        )}
      </View>
      {hasNote && <Icon name="notebook-pen" color="muted-foreground" size={16} />}
      <Icon
        name={isRead ? 'check' : 'chevron-right'}
        color={isRead ? 'primary' : 'muted-foreground'}
        size={16}
      />
    </Pressable>
  );
}
