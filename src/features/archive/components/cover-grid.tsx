import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ListCaption } from '@/components/library/list-caption';
import { ScreenList } from '@/components/screen/screen-list';
import { useContentAccess } from '@/hooks/use-content-access';
import { useContentWidth } from '@/hooks/use-content-width';
import { useOpenLibraryItem } from '@/hooks/use-open-library-item';
import { useContentStore } from '@/stores/stores-context';
import { formatOpenCount } from '@/utils/library-labels';

import { COLUMN_GAP, createGridLayout } from '../utils/grid-layout';
import { CoverButton } from './cover-button';

export function CoverGrid(): ReactElement {
  const books = useContentStore((state) => state.library.books);
  const { isLocked } = useContentAccess();
  const { openBook } = useOpenLibraryItem();
  const { fontScale } = useWindowDimensions();
  const { rows, coverWidth } = createGridLayout(books, useContentWidth(), fontScale);
  return (
    <ScreenList
      data={rows}
      ListHeaderComponent={<ListCaption text={formatOpenCount(books, isLocked)} />}
      renderItem={({ item: row }) => (
        <View className="flex-row pb-2" style={{ gap: COLUMN_GAP }}>
          {row.map((book, columnIndex) => (
            <CoverButton
              key={columnIndex}
              book={book}
              width={coverWidth}
              isLocked={isLocked(book)}
              onOpen={openBook}
            />
          ))}
        </View>
      )}
    />
  );
}
