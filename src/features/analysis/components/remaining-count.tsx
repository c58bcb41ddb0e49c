import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { FREE_ANALYSES_PER_DAY } from '@/constants/analysis';

import { useRemainingCount } from '../hooks/use-remaining-count';

export function RemainingCount(): ReactElement | null {
  const remainingCount = useRemainingCount();
  if (remainingCount === null) return null;
  return (
    <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4} className="pt-1 text-center">
      {remainingCount} of {FREE_ANALYSES_PER_DAY} free analyses left today
    </Text>
  );
}
