import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DraftCard } from '@/components/draft-card';
import { Screen } from '@/components/screen/screen';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { TabHeader } from '@/components/screen/tab-header';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import { TextButton } from '@/components/ui/text-button';
import { AnalyseCard } from '@/features/today/components/analyse-card';
import { EventList } from '@/features/today/components/event-list';
import { NewsTeaser } from '@/features/today/components/news-teaser';
import { PromptCard } from '@/features/today/components/prompt-card';
import { useToday } from '@/features/today/hooks/use-today';

export function TodayScreen(): ReactElement {
  const { dateLabel, prompt, events, latestDraft, ...actions } = useToday();
  const shareButton = prompt && (
    <IconButton icon="share" label="Share prompt" onPress={() => actions.sharePrompt(prompt)} />
  );
  const newsButton = (
    <TextButton label="See all" aria-label="See all news" tone="muted" onPress={actions.openNews} />
  );
  return (
    <Screen>
      <TabHeader title="Today" overline={dateLabel} action={shareButton} />
      <ScreenScrollView>
        <Section>
          <View className="gap-2">
            <PromptCard prompt={prompt} onPress={actions.openCompass} />
            <AnalyseCard onPress={actions.openAnalyse} />
          </View>
        </Section>
        {latestDraft && (
          <Section label="Continue writing" index={1}>
            <DraftCard summary={latestDraft} onOpen={actions.openDraft} />
          </Section>
        )}
        {events.length > 0 && (
          <Section label="On this day" index={2}>
            <EventList events={events} />
          </Section>
        )}
        <Section label="Latest news" index={3} accessory={newsButton}>
          <NewsTeaser />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
