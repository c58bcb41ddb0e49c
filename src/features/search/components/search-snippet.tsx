import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';

import { createSnippet } from '../utils/create-snippet';
import type { TextMatch } from '../utils/search-library';

export function SearchSnippet({ textMatch }: { textMatch: TextMatch }): ReactElement {
  const { prefix, match, suffix } = createSnippet(textMatch);
  return (
    <Text variant="caption" tone="muted" className="mt-1">
      {prefix}
      <Text variant="caption" className="bg-highlight">
        {match}
      </Text>
      {suffix}
    </Text>
  );
}
