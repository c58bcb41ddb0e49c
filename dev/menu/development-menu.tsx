import { registerDevMenuItems } from 'expo-dev-client';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { PrimaryButton } from '@/components/ui/primary-button';
import { Sheet } from '@/components/ui/sheet';
import { useEntitlementStore } from '@/stores/stores-context';

import {
  ANALYSIS_MODES,
  CONTENT_MODES,
  PERMISSION_RESPONSES,
  PURCHASE_OUTCOMES,
  SUBSCRIPTION_STATES,
  type Scenario,
} from '../scenario';
import { OptionGroup } from './option-group';

const SUBSCRIPTION_OPTIONS = ['none', ...SUBSCRIPTION_STATES] as const;

/** Opens with F2 in a browser, and from "Irongall scenarios" in Expo's menu on a phone. */
export function DevelopmentMenu({ scenario }: { scenario: StoreApi<Scenario> }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const state = useStore(scenario);
  const refreshEntitlement = useEntitlementStore((entitlement) => entitlement.refreshEntitlement);

  useEffect(() => {
    if (Platform.OS !== 'web') {
      void registerDevMenuItems([
        { name: 'Irongall scenarios', callback: () => setIsOpen(true), shouldCollapse: true },
      ]);
      return;
    }
    function handleKeyDown({ key }: KeyboardEvent): void {
      if (key === 'F2') setIsOpen(true);
    }
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  }, []);

  function setSubscriptionState(option: (typeof SUBSCRIPTION_OPTIONS)[number]): void {
    const { id = randomUUID(), plan = 'monthly' } = state.subscription ?? {};
    scenario.setState({ subscription: option === 'none' ? null : { id, plan, state: option } });
    void refreshEntitlement();
  }

  return (
    <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
      <OptionGroup
        label="Connection"
        options={['online', 'offline']}
        selectedOption={state.isOnline ? 'online' : 'offline'}
        onSelect={(option) => scenario.setState({ isOnline: option === 'online' })}
      />
      <OptionGroup
        label="Analysis"
        options={ANALYSIS_MODES}
        selectedOption={state.analysisMode}
        onSelect={(analysisMode) => scenario.setState({ analysisMode })}
      />
      <OptionGroup
        label="Subscription"
        options={SUBSCRIPTION_OPTIONS}
        selectedOption={state.subscription?.state ?? 'none'}
        onSelect={setSubscriptionState}
      />
      <OptionGroup
        label="Next purchase"
        options={PURCHASE_OUTCOMES}
        selectedOption={state.purchaseOutcome}
        onSelect={(purchaseOutcome) => scenario.setState({ purchaseOutcome })}
      />
      <OptionGroup
        label="Store"
        options={['available', 'unavailable']}
        selectedOption={state.isStoreAvailable ? 'available' : 'unavailable'}
        onSelect={(option) => scenario.setState({ isStoreAvailable: option === 'available' })}
      />
      <OptionGroup
        label="Content pack"
        options={CONTENT_MODES}
        selectedOption={state.contentMode}
        onSelect={(contentMode) => scenario.setState({ contentMode })}
      />
      <OptionGroup
        label="Notifications in a browser"
        options={PERMISSION_RESPONSES}
        selectedOption={state.permissionResponse}
        onSelect={(permissionResponse) => scenario.setState({ permissionResponse })}
      />
      <PrimaryButton label="Close scenarios" onPress={() => setIsOpen(false)} />
    </Sheet>
  );
}
