import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BookCover } from '@/components/book-cover/book-cover';
import { useContentAccess } from '@/hooks/use-content-access';
import { useContentWidth } from '@/hooks/use-content-width';
import { useContentStore } from '@/stores/stores-context';
import { formatCount } from '@/utils/format-count';

import { ExploreCard } from './explore-card';

const COVER_COUNT = 4;
const COVER_GAP = 8;
/** A card's padding and border. */
const CARD_INSET = 17;

export function BookClubTeaser({ onPress }: { onPress: () => void }): ReactElement {
  const clubs = useContentStore((state) => state.library.bookClub);
  const { isLocked } = useContentAccess();
  const coverWidth = (useContentWidth() - 2 * CARD_INSET + COVER_GAP) / COVER_COUNT - COVER_GAP;
  const covers = clubs
    .slice(0, COVER_COUNT)
    .map((club) => (
      <BookCover
        key={club.id}
        bookId={club.bookId}
        title={club.bookTitle}
        width={coverWidth}
        isLocked={isLocked(club)}
      />
    ));
  return (
    <ExploreCard
      label="Book Club"
      title="Read slowly, with questions"
      caption={`${formatCount(clubs.length, 'novel')}, section by section`}
      onPress={onPress}
    >
      <View className="mt-2 flex-row" style={{ gap: COVER_GAP }}>
        {covers}
      </View>
    </ExploreCard>
  );
}
