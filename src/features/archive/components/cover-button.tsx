import type { ReactElement } from 'react';

import { BookCover } from '@/components/book-cover/book-cover';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { Book } from '@/services/api/types';
import { formatByline, formatItemLabel } from '@/utils/library-labels';

interface CoverButtonProps {
  book: Book;
  width: number;
  isLocked: boolean;
  onOpen: (book: Book) => void;
}

export function CoverButton({ book, width, isLocked, onOpen }: CoverButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={formatItemLabel(book.title, isLocked)}
      accessibilityHint={formatByline(book)}
      onPress={() => onOpen(book)}
      className="gap-2"
      style={{ width }}
    >
      <BookCover bookId={book.id} title={book.title} width={width} isLocked={isLocked} />
      <Text variant="footnote" tone="muted" className="text-[11px] leading-[16px]">
        {formatByline({ author: book.authorSurname, year: book.year })}
      </Text>
    </Pressable>
  );
}
