import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyStateView } from '@/components/empty-state-view';
import { Screen } from '@/components/screen/screen';
import { StackHeader } from '@/components/screen/stack-header';
import { useContentAccess } from '@/hooks/use-content-access';
import type { UnavailableStatus } from '@/hooks/use-library-item';
import type { PaywallTrigger } from '@/navigation/routes';

interface UnavailableItemViewProps {
  title: string;
  status: UnavailableStatus;
  reason: PaywallTrigger['reason'];
}

/** The whole screen of an item that is locked, or that the current pack no longer holds. */
export function UnavailableItemView({
  title,
  status,
  reason,
}: UnavailableItemViewProps): ReactElement {
  const navigation = useNavigation();
  const { requestUnlock } = useContentAccess();
  return (
    <Screen>
      <StackHeader title={title} />
      {status === 'locked' ? (
        <EmptyStateView
          icon="lock"
          title="This page is locked"
          message="It is part of Irongall Premium."
          action={{ label: 'Unlock', onPress: () => requestUnlock({ reason }) }}
        />
      ) : (
        <EmptyStateView
          icon="library"
          title="No longer in the library"
          message="This page was withdrawn in a recent update."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
