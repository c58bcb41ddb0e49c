import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/screen/screen';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { TabHeader } from '@/components/screen/tab-header';
import { Section } from '@/components/ui/section';
import { BookClubTeaser } from '@/features/explore/components/book-club-teaser';
import { MapTeaser } from '@/features/explore/components/map-teaser';
import { NewsTeaser } from '@/features/explore/components/news-teaser';
import { RecommendsTeaser } from '@/features/explore/components/recommends-teaser';
import { SearchButton } from '@/features/search/components/search-button';

export function ExploreScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader title="Explore" action={<SearchButton />} />
      <ScreenScrollView gap={16}>
        <Section>
          <MapTeaser onPress={() => navigation.navigate('Map')} />
        </Section>
        <Section index={1}>
          <View className="flex-row flex-wrap gap-4">
            <RecommendsTeaser onPress={(params) => navigation.navigate('Recommends', params)} />
            <NewsTeaser onPress={() => navigation.navigate('News')} />
          </View>
        </Section>
        <Section index={2}>
          <BookClubTeaser onPress={() => navigation.navigate('BookClub')} />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
