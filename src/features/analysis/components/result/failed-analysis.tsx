import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { PrimaryButton } from '@/components/ui/primary-button';
import { Text } from '@/components/ui/text';
import type { Analysis } from '@/services/storage/records/analysis';
import { useDeviceStore } from '@/stores/stores-context';

import { useLinkedDraft } from '../../hooks/use-linked-draft';
import { useStartAnalysis } from '../../hooks/use-start-analysis';
import { describeFailure, OFFLINE_FAILURE } from '../../utils/describe-failure';
import { RemainingCount } from '../remaining-count';

export function FailedAnalysis({ analysis }: { analysis: Analysis }): ReactElement {
  const isOnline = useDeviceStore((state) => state.isOnline);
  const startAnalysis = useStartAnalysis();
  const draft = useLinkedDraft(analysis);
  const failure = isOnline ? describeFailure(analysis.failureCode) : OFFLINE_FAILURE;
  const action = {
    label: draft.title ? 'Open draft' : 'Open as a draft',
    onPress: draft.openDraft,
  };
  return (
    <>
      <ScreenScrollView gap={16}>
        <Notice {...failure} action={action} />
        <Text selectable variant="reading">
          {analysis.passage}
        </Text>
      </ScreenScrollView>
      <ScreenFooter>
        <PrimaryButton label="Retry" disabled={!isOnline} onPress={() => startAnalysis(analysis)} />
        <RemainingCount />
      </ScreenFooter>
    </>
  );
}
