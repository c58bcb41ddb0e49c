import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';

import type { HistoricalEvent, Prompt } from '@/services/api/types';
import { selectEvents, selectPrompt } from '@/services/content/calendar';
import type { DraftSummary } from '@/services/storage/records/draft';
import { useContentStore, useDeviceStore, useDraftsStore } from '@/stores/stores-context';

interface Today {
  dateLabel: string;
  prompt: Prompt | undefined;
  events: HistoricalEvent[];
  latestDraft: DraftSummary | undefined;
  openCompass(): void;
  sharePrompt(prompt: Prompt): void;
  openDraft(draftId: string): void;
  openAnalyse(): void;
  openNews(): void;
}

export function useToday(): Today {
  const navigation = useNavigation();
  const localDate = useDeviceStore((state) => state.localDate);
  const calendar = useContentStore((state) => state.calendar);
  const latestDraft = useDraftsStore((state) => state.summaries[0]);
  const prompt = selectPrompt(calendar, localDate);
  return {
    dateLabel: dayjs(localDate).format('dddd D MMMM'),
    prompt,
    events: selectEvents(calendar, localDate),
    latestDraft,
    openCompass: () =>
      navigation.navigate('Compass', {
        source: prompt && { kind: 'prompt', id: prompt.id, text: prompt.text },
      }),
    sharePrompt: ({ id, text, scene }) =>
      navigation.navigate('ShareCard', { text, label: 'Writing prompt', artworkSeed: id, scene }),
    openDraft: (draftId) => navigation.navigate('Editor', { draftId }),
    openAnalyse: () => navigation.navigate('Analyse'),
    openNews: () => navigation.navigate('News'),
  };
}
