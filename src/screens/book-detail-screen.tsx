import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { StackHeader } from '@/components/screen/stack-header';

export function BookDetailScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="BookDetail" />
    </Screen>
  );
}
