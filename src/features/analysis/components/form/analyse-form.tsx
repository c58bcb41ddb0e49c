import type { ReactElement } from 'react';

import { LoadingView } from '@/components/loading-view';
import type { RootStackParamList } from '@/navigation/routes';
import { usePasteBoxStore } from '@/stores/stores-context';

import { DraftPassageForm } from './draft-passage-form';
import { PasteBoxForm } from './paste-box-form';

export function AnalyseForm({ source }: { source: RootStackParamList['Analyse'] }): ReactElement {
  const savedText = usePasteBoxStore((state) => state.text);
  const discardCount = usePasteBoxStore((state) => state.discardCount);
  if (source) return <DraftPassageForm {...source} />;
  if (savedText === undefined) return <LoadingView />;
  return <PasteBoxForm key={discardCount} initialText={savedText} />;
}
