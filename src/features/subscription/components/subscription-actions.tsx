import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { TextButton } from '@/components/ui/text-button';
import { useThemeColor } from '@/hooks/use-theme-color';

import { useStoreActions } from '../hooks/use-store-actions';
import type { SubscriptionSummary } from '../utils/subscription-summary';

export function SubscriptionActions({ action }: Pick<SubscriptionSummary, 'action'>): ReactElement {
  const navigation = useNavigation();
  const spinnerColor = useThemeColor('primary');
  const actions = useStoreActions();
  const isBusy = actions.runningAction !== null;
  const mainButtons = {
    subscribe: {
      label: 'See Premium',
      onPress: () => navigation.navigate('Paywall', { reason: 'profile' }),
    },
    manage: { label: 'Manage subscription', onPress: actions.manageSubscription },
    refresh: { label: 'Check again', onPress: actions.refreshEntitlement },
  };

  return (
    <>
      <TextButton tone="primary" disabled={isBusy} {...mainButtons[action]} />
      {isBusy && <ActivityIndicator aria-label="Waiting for the store" color={spinnerColor} />}
      {!isBusy && action === 'subscribe' && (
        <TextButton label="Restore purchase" tone="muted" onPress={actions.restorePurchase} />
      )}
    </>
  );
}
