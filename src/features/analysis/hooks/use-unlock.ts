import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Analysis } from '@/services/storage/records/analysis';
import { useEntitlementStore } from '@/stores/stores-context';

import { getUnlockOffer, type UnlockOffer } from '../utils/get-unlock-offer';
import { useStartAnalysis } from './use-start-analysis';

interface Unlock {
  offer: UnlockOffer | undefined;
  isRunning: boolean;
  unlockResult(): Promise<void>;
}

/** The way to a free result's locked dimensions: the Paywall, then a second run in place. */
export function useUnlock(analysis: Analysis): Unlock {
  const navigation = useNavigation();
  const startAnalysis = useStartAnalysis();
  const tier = useEntitlementStore((state) => state.tier);
  const [isRunning, setIsRunning] = useState(false);

  async function unlockResult(): Promise<void> {
    if (tier === 'free') return navigation.navigate('Paywall', { reason: 'analysis' });
    if (isRunning) return;
    setIsRunning(true);
    await startAnalysis(analysis);
    setIsRunning(false);
  }

  return { offer: getUnlockOffer(analysis, tier), isRunning, unlockResult };
}
