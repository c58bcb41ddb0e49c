import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PrimaryButton } from '@/components/ui/primary-button';
import { TextButton } from '@/components/ui/text-button';
import { useShowToast } from '@/components/ui/toast';
import type { BookClub } from '@/services/api/types';
import { useClubNotesStore } from '@/stores/stores-context';

import { useReadingProgress } from '../hooks/use-reading-progress';
import { ProgressBar } from './progress-bar';

interface SectionActionsProps {
  club: BookClub;
  sectionIndex: number;
}

export function SectionActions({ club, sectionIndex }: SectionActionsProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const setSectionRead = useClubNotesStore((state) => state.setSectionRead);
  const progress = useReadingProgress(club);
  const isRead = progress.readFlags[sectionIndex] === true;
  const hasNextSection = sectionIndex + 1 < club.sectionCount;

  function toggleReadState(): void {
    setSectionRead({ clubId: club.id, sectionIndex }, !isRead).catch(() =>
      showToast('Your progress could not be saved.', 'failure'),
    );
  }

  function openNextSection(): void {
    const params = { clubId: club.id, sectionIndex: sectionIndex + 1 };
    navigation.dispatch(StackActions.replace('ClubSection', params));
  }

  return (
    <View className="gap-4">
      <ProgressBar progress={progress} />
      {!isRead && <PrimaryButton label="Mark as read" onPress={toggleReadState} />}
      {isRead && hasNextSection && <PrimaryButton label="Next section" onPress={openNextSection} />}
      {isRead && <TextButton tone="muted" label="Mark as unread" onPress={toggleReadState} />}
    </View>
  );
}
