import type { ReactElement } from 'react';

import { useThemeColor, type ColorToken } from '@/hooks/use-theme-color';

import { ICONS, type IconName } from './icons';

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

export function Icon({ name, color = 'foreground', size = 20 }: IconProps): ReactElement {
  const LucideIcon = ICONS[name];
  return <LucideIcon color={useThemeColor(color)} size={size} strokeWidth={1.75} aria-hidden />;
}
