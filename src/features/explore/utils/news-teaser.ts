import type { NewsState } from '@/hooks/use-news';
import { createExcerpt } from '@/utils/create-excerpt';

const MAX_HEADLINE_LENGTH = 42;

export interface NewsTeaser {
  headline?: string;
  caption: string;
}

const CAPTION_BY_STATUS: Record<NewsState['status'], string> = {
  offline: 'Needs a connection',
  loading: 'Fetching the headlines',
  failed: 'The headlines would not load',
  loaded: 'No headlines yet',
};

export function createNewsTeaser(state: NewsState): NewsTeaser {
  const latestItem = state.status === 'loaded' ? state.items[0] : undefined;
  if (!latestItem) return { caption: CAPTION_BY_STATUS[state.status] };
  return {
    headline: createExcerpt(latestItem.headline, MAX_HEADLINE_LENGTH),
    caption: latestItem.source,
  };
}
