import { useNavigation } from '@react-navigation/native';

import { useShowToast } from '@/components/ui/toast';
import { useAdapters } from '@/hooks/use-adapters';
import type { Analysis } from '@/services/storage/records/analysis';
import { useStores } from '@/stores/stores-context';

import { runAnalysis } from '../run-analysis';
import { describeFailure } from '../utils/describe-failure';
import { useRemainingCount } from './use-remaining-count';

/** Returns a function that runs an analysis, or opens the Paywall when the day's quota is used. */
export function useStartAnalysis(): (analysis: Analysis) => Promise<void> {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { api } = useAdapters();
  const stores = useStores();
  const remainingCount = useRemainingCount();

  function getStatus(id: string): Analysis['status'] | undefined {
    return stores.analyses.getState().analysesById[id]?.status;
  }

  /** Tells a user who has left the analysis screens how the request ended. */
  function announceOutcome(hasFailed: boolean): void {
    const routeName = navigation.getState()?.routes.at(-1)?.name;
    if (routeName === 'Analyse' || routeName === 'AnalysisResult') return;
    if (hasFailed) showToast('The analysis failed. Its passage is kept under Write.', 'failure');
    else showToast('Your analysis is ready under Write.', 'success');
  }

  return async (analysis) => {
    if (getStatus(analysis.id) === 'pending') return;
    if (remainingCount === 0) return navigation.navigate('Paywall', { reason: 'quota' });

    const failureCode = await runAnalysis(api, stores, analysis);
    const isDeleted = getStatus(analysis.id) === undefined;
    if (isDeleted) return;
    if (!navigation.isFocused()) return announceOutcome(failureCode !== undefined);

    if (failureCode === 'quota_exceeded' && remainingCount !== null) {
      navigation.navigate('Paywall', { reason: 'quota' });
    } else if (failureCode && analysis.status === 'done') {
      const { title, message } = describeFailure(failureCode);
      showToast(`${title}. ${message}`, 'failure');
    }
  };
}
