import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { AnalysisResult } from '@/features/analysis/components/result/analysis-result';
import type { RootScreenProps } from '@/navigation/routes';

export function AnalysisResultScreen({ route }: RootScreenProps<'AnalysisResult'>): ReactElement {
  return (
    <Screen>
      <AnalysisResult analysisId={route.params.analysisId} />
    </Screen>
  );
}
