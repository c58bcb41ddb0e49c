import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { StackHeader } from '@/components/screen/stack-header';

export function EssayDetailScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="EssayDetail" />
    </Screen>
  );
}
