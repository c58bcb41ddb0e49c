import type { ComponentPropsWithRef, ComponentRef, ReactElement } from 'react';
import { Platform, TextInput as NativeTextInput } from 'react-native';
import { useUniwind } from 'uniwind';

import { useThemeColor } from '@/hooks/use-theme-color';

import { getTextClassName, type TextProps } from './text';

/** `p-0` compiles to four edge paddings, which on a phone override a caller's `px-*` and `py-*`. */
const BASE_CLASS_NAME = 'px-0 py-0 outline-0';
/** iOS draws the caret in `selectionColor`, and makes the selection translucent by itself. */
const SELECTION_ALPHA = Platform.OS === 'ios' ? 'ff' : '80';

export type TextInputRef = ComponentRef<typeof NativeTextInput>;

type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput> & {
  'aria-label': string;
  variant?: TextProps['variant'];
};

export function TextInput({ variant, className, ...props }: TextInputProps): ReactElement {
  const { theme } = useUniwind();
  const primaryColor = useThemeColor('primary');
  return (
    <NativeTextInput
      maxFontSizeMultiplier={2}
      keyboardAppearance={theme}
      cursorColor={primaryColor}
      selectionHandleColor={primaryColor}
      selectionColor={`${primaryColor}${SELECTION_ALPHA}`}
      placeholderTextColor={useThemeColor('muted-foreground')}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={getTextClassName({ variant, className: [BASE_CLASS_NAME, className] })}
      {...props}
    />
  );
}
