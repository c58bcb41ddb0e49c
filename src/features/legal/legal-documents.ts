import type { RootStackParamList } from '@/navigation/routes';

import { CREDITS_MARKDOWN } from './documents/credits';
import { PRIVACY_MARKDOWN } from './documents/privacy';
import { TERMS_MARKDOWN } from './documents/terms';

interface LegalDocument {
  title: string;
  summary: string;
  markdown: string;
}

export const LEGAL_DOCUMENTS: Record<RootStackParamList['Legal']['document'], LegalDocument> = {
  privacy: {
    title: 'Privacy policy',
    summary: 'No account, no advertising and no tracking.',
    markdown: PRIVACY_MARKDOWN,
  },
  terms: {
    title: 'Terms of use',
    summary: 'What you write is yours. Premium renews until you cancel.',
    markdown: TERMS_MARKDOWN,
  },
  credits: {
    title: 'Credits',
    summary: 'The words, the map and the type.',
    markdown: CREDITS_MARKDOWN,
  },
};
