import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Engraving } from '@/components/engraving/engraving';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { Text } from '@/components/ui/text';
import { useThemeColor } from '@/hooks/use-theme-color';
import { createExcerpt } from '@/utils/create-excerpt';

const EXCERPT_LENGTH = 90;

export function AnalysisProgress({ passage }: { passage: string }): ReactElement {
  return (
    <ScreenScrollView>
      <View
        aria-live="polite"
        className="w-full max-w-[420px] grow justify-center gap-4 self-center"
      >
        <Engraving scene="fog" seed="analysis" />
        <Text role="heading" variant="title" className="mt-2 text-center">
          Reading your passage
        </Text>
        <Text variant="subtitle" tone="muted" className="text-center">
          {createExcerpt(passage, EXCERPT_LENGTH)}
        </Text>
        <ActivityIndicator aria-label="Analysing" color={useThemeColor('primary')} />
        <Text variant="caption" tone="muted" className="text-center">
          If you leave, the result will be under Write.
        </Text>
      </View>
    </ScreenScrollView>
  );
}
