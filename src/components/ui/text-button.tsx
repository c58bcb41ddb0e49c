import type { ReactElement } from 'react';

import { Pressable } from './pressable';
import { Text, type TextProps } from './text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  tone?: TextProps['tone'];
  disabled?: boolean;
  /** Replaces `label` for screen readers where `label` alone is ambiguous. */
  'aria-label'?: string;
}

export function TextButton({ label, tone, ...props }: TextButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      className="min-h-11 min-w-11 shrink items-center justify-center"
      {...props}
    >
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Pressable>
  );
}
