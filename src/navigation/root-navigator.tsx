import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/motion';
import { AnalyseScreen } from '@/screens/analyse-screen';
import { AnalysisResultScreen } from '@/screens/analysis-result-screen';
import { BookClubScreen } from '@/screens/book-club-screen';
import { BookDetailScreen } from '@/screens/book-detail-screen';
import { ClubDetailScreen } from '@/screens/club-detail-screen';
import { ClubNotesScreen } from '@/screens/club-notes-screen';
import { ClubSectionScreen } from '@/screens/club-section-screen';
import { CompassScreen } from '@/screens/compass-screen';
import { DraftVersionsScreen } from '@/screens/draft-versions-screen';
import { EditorScreen } from '@/screens/editor-screen';
import { EssayDetailScreen } from '@/screens/essay-detail-screen';
import { FolkloreDetailScreen } from '@/screens/folklore-detail-screen';
import { LegalScreen } from '@/screens/legal-screen';
import { LibrarySearchScreen } from '@/screens/library-search-screen';
import { LineDetailScreen } from '@/screens/line-detail-screen';
import { LineLibraryScreen } from '@/screens/line-library-screen';
import { LocationDetailScreen } from '@/screens/location-detail-screen';
import { MapScreen } from '@/screens/map-screen';
import { NewsScreen } from '@/screens/news-screen';
import { PaywallScreen } from '@/screens/paywall-screen';
import { RecommendsScreen } from '@/screens/recommends-screen';
import { ShareCardScreen } from '@/screens/share-card-screen';

import { renderLibraryLayout } from './library-layout';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="DraftVersions" component={DraftVersionsScreen} />
      <Stack.Screen name="Analyse" component={AnalyseScreen} />
      <Stack.Screen name="News" component={NewsScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Group screenLayout={renderLibraryLayout}>
        <Stack.Screen name="Compass" component={CompassScreen} />
        <Stack.Screen name="AnalysisResult" component={AnalysisResultScreen} />
        <Stack.Screen name="LineLibrary" component={LineLibraryScreen} />
        <Stack.Screen name="LineDetail" component={LineDetailScreen} />
        <Stack.Screen name="BookDetail" component={BookDetailScreen} />
        <Stack.Screen name="EssayDetail" component={EssayDetailScreen} />
        <Stack.Screen name="FolkloreDetail" component={FolkloreDetailScreen} />
        <Stack.Screen name="LibrarySearch" component={LibrarySearchScreen} />
        {/* A full-screen back swipe would take the pan gesture from the map. */}
        <Stack.Screen
          name="Map"
          component={MapScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="LocationDetail" component={LocationDetailScreen} />
        <Stack.Screen name="Recommends" component={RecommendsScreen} />
        <Stack.Screen name="BookClub" component={BookClubScreen} />
        <Stack.Screen name="ClubDetail" component={ClubDetailScreen} />
        <Stack.Screen name="ClubSection" component={ClubSectionScreen} />
        <Stack.Screen name="ClubNotes" component={ClubNotesScreen} />
      </Stack.Group>
      {/* Cards that slide up: a native modal would cover the app's toasts and sheets on iOS. */}
      <Stack.Group
        screenOptions={{
          animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
          animationDuration: DURATION_MS.long,
        }}
      >
        <Stack.Screen name="ShareCard" component={ShareCardScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} layout={renderLibraryLayout} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
