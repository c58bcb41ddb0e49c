import type { ContentPack } from '@/services/api/types';

/** The free pack that ships with the app. A launch with a cached pack never evaluates it. */
export function loadBundledPack(): ContentPack {
  return require('@assets/content/free-pack.json') as ContentPack;
}
