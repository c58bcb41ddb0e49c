import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { TabHeader } from '@/components/screen/tab-header';

export function ArchiveScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Archive" />
    </Screen>
  );
}
