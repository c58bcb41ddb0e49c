import { useState } from 'react';

import type { ShareCardContent } from '@/navigation/routes';

import { CARD_STYLES, type CardStyle } from '../utils/card-styles';
import { useTextSelection, type TextSelection } from './use-text-selection';

type ComposerTab = 'card' | 'text';

interface Composer {
  state: ComposerTab | 'empty';
  tab: ComposerTab;
  setTab: (tab: ComposerTab) => void;
  /** `content` with only the selected text. */
  cardContent: ShareCardContent;
  cardStyle: CardStyle;
  setCardStyle: (cardStyle: CardStyle) => void;
  selection: TextSelection;
}

export function useComposer(content: ShareCardContent): Composer {
  const selection = useTextSelection(content.text);
  const [tab, setTab] = useState<ComposerTab>('card');
  const [cardStyle, setCardStyle] = useState<CardStyle>(CARD_STYLES[0]);
  return {
    state: selection.selectedText === '' ? 'empty' : tab,
    tab,
    setTab,
    cardContent: { ...content, text: selection.selectedText },
    cardStyle,
    setCardStyle,
    selection,
  };
}
