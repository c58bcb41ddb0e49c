import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { StackHeader } from '@/components/screen/stack-header';
import { RecommendationList } from '@/features/explore/components/recommendation-list';
import type { RootScreenProps } from '@/navigation/routes';

export function RecommendsScreen({ route }: RootScreenProps<'Recommends'>): ReactElement {
  return (
    <Screen>
      <StackHeader title="Recommends" />
      <RecommendationList firstItemId={route.params?.recommendationId} />
    </Screen>
  );
}
