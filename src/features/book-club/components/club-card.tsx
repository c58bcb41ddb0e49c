import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BookCover } from '@/components/book-cover/book-cover';
import { PressableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { BookClub } from '@/services/api/types';
import { formatByline, formatItemLabel } from '@/utils/library-labels';

import { useReadingProgress } from '../hooks/use-reading-progress';
import { ProgressBar } from './progress-bar';

const COVER_WIDTH = 76;

interface ClubCardProps {
  club: BookClub;
  isLocked: boolean;
  onOpen: (club: BookClub) => void;
}

export function ClubCard({ club, isLocked, onOpen }: ClubCardProps): ReactElement {
  const progress = useReadingProgress(club);
  const { bookId, bookTitle } = club;
  return (
    <PressableCard
      aria-label={formatItemLabel(bookTitle, isLocked)}
      accessibilityHint={progress.label}
      onPress={() => onOpen(club)}
      className="flex-row gap-4"
    >
      <BookCover bookId={bookId} title={bookTitle} width={COVER_WIDTH} isLocked={isLocked} />
      <View className="flex-1 justify-between gap-3">
        <View className="gap-0.5">
          <Text variant="heading" maxFontSizeMultiplier={1.4}>
            {bookTitle}
          </Text>
          <Text variant="caption" tone="muted">
            {formatByline(club)}
          </Text>
        </View>
        <ProgressBar progress={progress} />
      </View>
    </PressableCard>
  );
}
