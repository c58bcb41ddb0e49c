import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BookCover } from '@/components/book-cover/book-cover';
import { Text } from '@/components/ui/text';

import { PageTitle } from './page-title';

const COVER_WIDTH = 136;

interface BookHeaderProps {
  bookId: string;
  title: string;
  byline: string;
}

/** A book's cover, title and author, centred like a title page. */
export function BookHeader({ bookId, title, byline }: BookHeaderProps): ReactElement {
  return (
    <View className="items-center gap-1 pt-2">
      <BookCover bookId={bookId} title={title} width={COVER_WIDTH} />
      <PageTitle title={title} className="mt-5 text-center" />
      <Text variant="subtitle" tone="muted" className="text-center">
        {byline}
      </Text>
    </View>
  );
}
