import { useCSSVariable } from 'uniwind';

export type ColorToken =
  | 'background'
  | 'card'
  | 'popover'
  | 'muted'
  | 'foreground'
  | 'muted-foreground'
  | 'primary'
  | 'primary-end'
  | 'primary-foreground'
  | 'highlight'
  | 'border'
  | 'destructive';

/** Resolves a token of theme.css to its hex value, for props that take no class name. */
export function useThemeColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}
