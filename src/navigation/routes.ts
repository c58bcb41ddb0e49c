import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Scene } from '@/services/api/types';
import type { DraftSetup, DraftSource } from '@/services/storage/records/draft';

export type ArchiveSection = 'books' | 'essays' | 'folklore';

export type TabParamList = {
  Today: undefined;
  Write: undefined;
  Archive: { section: ArchiveSection } | undefined;
  Explore: undefined;
  Profile: undefined;
};

/** The routes that show one library item. */
type ItemParamList = {
  LineDetail: { lineId: string };
  BookDetail: { bookId: string };
  EssayDetail: { essayId: string };
  FolkloreDetail: { folkloreId: string };
  LocationDetail: { locationId: string };
  ClubDetail: { clubId: string };
  Recommends: { recommendationId: string } | undefined;
};

export type ItemRoute = {
  [Name in keyof ItemParamList]: { name: Name; params: ItemParamList[Name] };
}[keyof ItemParamList];

/** What the user tapped to reach the Paywall. */
export interface PaywallTrigger {
  reason:
    | 'analysis'
    | 'quota'
    | 'line'
    | 'book'
    | 'essay'
    | 'folklore'
    | 'location'
    | 'recommendation'
    | 'club'
    | 'profile';
  itemTitle?: string;
  /** Opens after a purchase. Without it, the Paywall returns to the screen beneath. */
  destination?: ItemRoute;
}

/** A phrase with the text that surrounded it, so that it can be found again after edits. */
export interface PhraseAnchor {
  prefix: string;
  quote: string;
  suffix: string;
}

export interface ShareCardContent {
  /** The text to choose from. It may exceed what a card holds. */
  text: string;
  /** The small heading of the card, such as "Closing line". */
  label: string;
  attribution?: string;
  artworkSeed: string;
  scene?: Scene;
  /** Whether `text` belongs to a premium library item. */
  premium?: boolean;
}

export type RootStackParamList = ItemParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Compass: { source?: DraftSource } | undefined;
  /** With `setup`, `draftId` names a new draft that is stored once it has a body. */
  Editor: { draftId: string; setup?: DraftSetup; selectedPhrase?: PhraseAnchor };
  DraftVersions: { draftId: string };
  /** Without parameters, the screen shows the saved paste box. */
  Analyse: { draftId: string; passage: string } | undefined;
  AnalysisResult: { analysisId: string };
  LineLibrary: undefined;
  LibrarySearch: undefined;
  Map: { locationId: string } | undefined;
  News: undefined;
  BookClub: undefined;
  ClubSection: { clubId: string; sectionIndex: number };
  ClubNotes: undefined;
  ShareCard: ShareCardContent;
  Paywall: PaywallTrigger;
  Legal: { document: 'privacy' | 'terms' | 'credits' };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
export type RootNavigation = RootScreenProps<keyof RootStackParamList>['navigation'];

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends RootStackParamList {}
  }
}
