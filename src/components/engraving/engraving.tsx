import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useThemeColor } from '@/hooks/use-theme-color';
import type { Scene } from '@/services/api/types';

import { createEngraving } from './create-engraving';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './line-canvas';

interface EngravingProps {
  scene: Scene;
  /** Usually the id of the illustrated item. */
  seed: string;
  /** Replaces the theme's colours, for a surface with colours of its own. */
  colors?: { line: string; accent: string };
}

/** Decorative line art that fills its parent's width. */
export function Engraving({ scene, seed, colors }: EngravingProps): ReactElement {
  const paths = useMemo(() => createEngraving(scene, seed), [scene, seed]);
  const themeColors = { line: useThemeColor('foreground'), accent: useThemeColor('primary') };
  const { line, accent } = colors ?? themeColors;
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}>
        {paths.map(({ pathData, opacity, isAccent }) => (
          <Path
            key={`${opacity}:${isAccent}`}
            d={pathData}
            fill="none"
            stroke={isAccent ? accent : line}
            strokeOpacity={opacity}
            strokeWidth={isAccent ? 1.4 : 0.7}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
