import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/notice';
import type { Analysis } from '@/services/storage/records/analysis';
import { useAnalysesStore } from '@/stores/stores-context';

export function UnsavedNotice({ analysis }: { analysis: Analysis }): ReactElement | null {
  const isUnsaved = useAnalysesStore((state) => state.unsavedIds.includes(analysis.id));
  const saveAnalysis = useAnalysesStore((state) => state.saveAnalysis);
  if (!isUnsaved) return null;
  return (
    <View className="pb-5">
      <Notice
        icon="triangle-alert"
        title="This analysis is not saved"
        message="It will be gone when Irongall closes. Free some space on this phone."
        action={{ label: 'Save again', onPress: () => saveAnalysis(analysis) }}
      />
    </View>
  );
}
