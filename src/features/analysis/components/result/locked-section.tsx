import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, FeGaussianBlur, Filter, G, Rect } from 'react-native-svg';

import { PressableCard } from '@/components/ui/card';
import { useThemeColor } from '@/hooks/use-theme-color';

import type { ResultSection } from '../../utils/result-sections';
import { SectionHeading } from './section-heading';

interface LockedSectionProps {
  section: ResultSection;
  onUnlock: () => void;
}

/** The blur covers placeholder shapes: the server sends no text for a locked dimension. */
export function LockedSection({ section, onUnlock }: LockedSectionProps): ReactElement {
  const color = useThemeColor('muted-foreground');
  const filterId = `blur-${section.dimension}`;
  return (
    <View className="gap-3 pb-1">
      <SectionHeading section={section} />
      <PressableCard aria-label={`Unlock ${section.dimension}`} onPress={onUnlock} className="p-0">
        <View aria-hidden className="pointer-events-none">
          <Svg width="100%" height={60} viewBox="0 0 340 60" preserveAspectRatio="none">
            <Defs>
              <Filter
                id={filterId}
                filterUnits="userSpaceOnUse"
                x={0}
                y={0}
                width={340}
                height={60}
              >
                <FeGaussianBlur stdDeviation={3.5} />
              </Filter>
            </Defs>
            <G filter={`url(#${filterId})`} fill={color} fillOpacity={0.55}>
              <Rect x={16} y={16} width={170} height={10} />
              <Rect x={16} y={34} width={294} height={10} />
            </G>
          </Svg>
        </View>
      </PressableCard>
    </View>
  );
}
