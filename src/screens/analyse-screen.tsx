import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { StackHeader } from '@/components/screen/stack-header';
import { AnalyseForm } from '@/features/analysis/components/form/analyse-form';
import type { RootScreenProps } from '@/navigation/routes';

export function AnalyseScreen({ route }: RootScreenProps<'Analyse'>): ReactElement {
  return (
    <Screen>
      <StackHeader title="Analyse" />
      <AnalyseForm source={route.params} />
    </Screen>
  );
}
