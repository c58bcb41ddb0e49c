import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useThemeColor } from '@/hooks/use-theme-color';

import { createDiamondPath } from '../utils/diamond-path';

interface PinIconProps {
  isLocked: boolean;
  isSelected?: boolean;
}

export function PinIcon({ isLocked, isSelected }: PinIconProps): ReactElement {
  const color = useThemeColor(isLocked ? 'muted-foreground' : 'primary');
  const outlineColor = useThemeColor('background');
  return (
    <Svg width={36} height={36} viewBox="-18 -18 36 36" aria-hidden>
      {isSelected && <Path d={createDiamondPath(16)} fill="none" stroke={color} />}
      <Path d={createDiamondPath(10)} fill={outlineColor} />
      <Path d={createDiamondPath(8)} fill={color} fillOpacity={isLocked ? 0.7 : 1} />
      {isLocked && <Path d={createDiamondPath(3)} fill={outlineColor} />}
    </Svg>
  );
}
