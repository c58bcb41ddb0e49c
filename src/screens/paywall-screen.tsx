import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { StackHeader } from '@/components/screen/stack-header';

export function PaywallScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Paywall" />
    </Screen>
  );
}
