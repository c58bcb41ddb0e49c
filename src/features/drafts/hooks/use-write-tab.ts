import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAnalysesStore } from '@/stores/stores-context';

export type WriteSection = 'drafts' | 'analyses';

interface WriteTab {
  section: WriteSection;
  hasAnalyses: boolean;
  selectSection(section: WriteSection): void;
  startDraft(): void;
  openDraft(draftId: string): void;
  openCompass(): void;
  openAnalyse(): void;
  openLineLibrary(): void;
}

export function useWriteTab(): WriteTab {
  const navigation = useNavigation();
  const hasAnalyses = useAnalysesStore((state) => state.summaries.length > 0);
  const [section, selectSection] = useState<WriteSection>('drafts');
  return {
    section: hasAnalyses ? section : 'drafts',
    hasAnalyses,
    selectSection,
    startDraft: () => {
      selectSection('drafts');
      navigation.navigate('Editor', { draftId: randomUUID(), setup: {} });
    },
    openDraft: (draftId) => navigation.navigate('Editor', { draftId }),
    openCompass: () => navigation.navigate('Compass'),
    openAnalyse: () => navigation.navigate('Analyse'),
    openLineLibrary: () => navigation.navigate('LineLibrary'),
  };
}
