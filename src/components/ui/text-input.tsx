import type { ComponentPropsWithRef, ComponentRef, ReactElement } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { useUniwind } from 'uniwind';

import { useThemeColor } from '@/hooks/use-theme-color';

import { getTextClassName, type TextProps } from './text';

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
      selectionColor={`${primaryColor}80`}
      placeholderTextColor={useThemeColor('muted-foreground')}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={getTextClassName({ variant, className: ['p-0 outline-0', className] })}
      {...props}
    />
  );
}
