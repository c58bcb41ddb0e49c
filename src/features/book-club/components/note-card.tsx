import type { ReactElement } from 'react';

import { PressableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { ClubNote } from '@/services/storage/records/club-note';
import { createExcerpt } from '@/utils/create-excerpt';
import { formatRecentDate } from '@/utils/format-date';

interface NoteCardProps {
  note: ClubNote;
  onOpen: (note: ClubNote) => void;
}

export function NoteCard({ note, onOpen }: NoteCardProps): ReactElement {
  const excerpt = createExcerpt(note.body);
  return (
    <PressableCard
      aria-label={`${note.bookTitle}, ${note.sectionTitle}`}
      accessibilityHint={excerpt}
      onPress={() => onOpen(note)}
      className="gap-1.5"
    >
      <Text variant="label" tone="primary">
        {note.bookTitle}
      </Text>
      <Text variant="subheading">{note.sectionTitle}</Text>
      <Text variant="subtitle">{excerpt}</Text>
      <Text variant="caption" tone="muted">
        {formatRecentDate(note.updatedAt)}
      </Text>
    </PressableCard>
  );
}
