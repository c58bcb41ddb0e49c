import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyStateView } from '@/components/empty-state-view';
import { LoadingView } from '@/components/loading-view';
import { StackHeader } from '@/components/screen/stack-header';

import { useStoredAnalysis } from '../../hooks/use-stored-analysis';
import { AnalysisProgress } from '../analysis-progress';
import { CompletedAnalysis } from './completed-analysis';
import { FailedAnalysis } from './failed-analysis';

export function AnalysisResult({ analysisId }: { analysisId: string }): ReactElement {
  const navigation = useNavigation();
  const { status, analysis } = useStoredAnalysis(analysisId);
  if (status === 'done') return <CompletedAnalysis analysis={analysis} />;
  return (
    <>
      <StackHeader title="Analysis" />
      {status === 'loading' && <LoadingView />}
      {status === 'pending' && <AnalysisProgress passage={analysis.passage} />}
      {status === 'failed' && <FailedAnalysis analysis={analysis} />}
      {status === 'missing' && (
        <EmptyStateView
          icon="triangle-alert"
          title="This analysis will not open"
          message="It is damaged or has been deleted. Your drafts are not affected."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </>
  );
}
