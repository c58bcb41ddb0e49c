import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/utils/format-count';

import { DIMENSION_LABELS } from '../../utils/dimensions';
import type { ResultSection } from '../../utils/result-sections';

export function SectionHeading({ section }: { section: ResultSection }): ReactElement {
  const { dimension, findingCount, findings, isLocked } = section;
  const isEmpty = findingCount === 0 && findings.length === 0;
  return (
    <View className="-mb-1 gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text role="heading" variant="heading" className="grow">
          {DIMENSION_LABELS[dimension]}
        </Text>
        <Text variant="label" tone="muted">
          {formatCount(findingCount, 'finding')}
        </Text>
        {isLocked && <Icon name="lock" color="muted-foreground" size={14} />}
      </View>
      {isEmpty && (
        <Text variant="caption" tone="muted" className="pb-2">
          No fault of {dimension} was found.{isLocked && ' Its chart is locked.'}
        </Text>
      )}
    </View>
  );
}
