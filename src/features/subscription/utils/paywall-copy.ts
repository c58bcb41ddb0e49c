import type { ItemRoute, PaywallTrigger } from '@/navigation/routes';
import type { Scene } from '@/services/api/types';
import type { Library } from '@/services/content/library';
import { formatCount } from '@/utils/format-count';

type BenefitKind = 'analysis' | 'folklore' | 'archive' | 'club';

export interface PaywallCopy {
  title: string;
  subtitle?: string;
  scene: Scene;
  artworkSeed: string;
  benefits: string[];
}

interface ReasonCopy extends Omit<PaywallCopy, 'artworkSeed' | 'benefits'> {
  firstBenefit: BenefitKind;
}

const COPY_BY_REASON: Record<PaywallTrigger['reason'], ReasonCopy> = {
  analysis: { title: 'Read the whole diagnosis', scene: 'sea', firstBenefit: 'analysis' },
  profile: {
    title: 'Unlock everything',
    subtitle: 'The full analysis and the whole library.',
    scene: 'house',
    firstBenefit: 'analysis',
  },
  quota: {
    title: 'Analyse without a limit',
    subtitle: 'Today’s free analyses are used. You have three more tomorrow.',
    scene: 'sea',
    firstBenefit: 'analysis',
  },
  line: {
    title: 'The Line Library',
    subtitle: 'This line opens with Premium.',
    scene: 'river',
    firstBenefit: 'archive',
  },
  book: {
    title: 'The reading archive',
    subtitle: 'Read why it matters with Premium.',
    scene: 'house',
    firstBenefit: 'archive',
  },
  essay: {
    title: 'The craft essays',
    subtitle: 'This essay opens with Premium.',
    scene: 'fog',
    firstBenefit: 'archive',
  },
  recommendation: {
    title: 'Every recommendation',
    subtitle: 'Read why it lasts with Premium.',
    scene: 'river',
    firstBenefit: 'archive',
  },
  folklore: {
    title: 'The folklore archive',
    subtitle: 'This entry opens with Premium.',
    scene: 'forest',
    firstBenefit: 'folklore',
  },
  location: {
    title: 'The whole map',
    subtitle: 'This place opens with Premium.',
    scene: 'mountain',
    firstBenefit: 'folklore',
  },
  club: {
    title: 'The book club',
    subtitle: 'The guided reading opens with Premium.',
    scene: 'moor',
    firstBenefit: 'club',
  },
};

function describeBenefits({ folklore, locations, books }: Library): Record<BenefitKind, string> {
  const entryCount = formatCount(folklore.length, 'folklore entry', 'folklore entries');
  return {
    analysis: 'Analysis of voice, tension and rhythm as well as atmosphere, with no daily limit',
    folklore: `All ${entryCount} and ${formatCount(locations.length, 'place')}`,
    archive: `Every essay and line, notes on ${formatCount(books.length, 'book')}`,
    club: 'The book club and all new content',
  };
}

function findIllustratedItem(
  destination: ItemRoute | undefined,
  { essays, folklore, locations }: Library,
): { id: string; scene: Scene } | undefined {
  switch (destination?.name) {
    case 'EssayDetail':
      return essays.find(({ id }) => id === destination.params.essayId);
    case 'FolkloreDetail':
      return folklore.find(({ id }) => id === destination.params.folkloreId);
    case 'LocationDetail':
      return locations.find(({ id }) => id === destination.params.locationId);
    default:
      return undefined;
  }
}

/** The title, the artwork and the first benefit follow what the user tapped. */
export function getPaywallCopy(trigger: PaywallTrigger, library: Library): PaywallCopy {
  const { firstBenefit, ...copy } = COPY_BY_REASON[trigger.reason];
  const { [firstBenefit]: leadingBenefit, ...otherBenefits } = describeBenefits(library);
  const title = trigger.itemTitle ?? copy.title;
  const item = findIllustratedItem(trigger.destination, library);
  return {
    title,
    subtitle: copy.subtitle,
    scene: item?.scene ?? copy.scene,
    artworkSeed: item?.id ?? title,
    benefits: [leadingBenefit, ...Object.values<string>(otherBenefits)],
  };
}
