import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { tv } from 'tailwind-variants';

import { Text, type TextProps } from '@/components/ui/text';

import type { TextSegment } from '../../utils/passage-layout';
import type { ResultFinding } from '../../utils/result-sections';

const getHighlightClassName = tv({
  variants: {
    isSelected: {
      true: 'bg-primary text-primary-foreground',
      false: 'bg-highlight text-foreground underline decoration-primary',
    },
  },
});

interface PassageParagraphProps extends Pick<TextProps, 'onLayout' | 'onTextLayout'> {
  segments: TextSegment<ResultFinding>[];
  selectedKey: string | undefined;
  onSelect: (key: string) => void;
}

export function PassageParagraph({
  segments,
  selectedKey,
  onSelect,
  ...props
}: PassageParagraphProps): ReactElement {
  return (
    <Text variant="reading" className="pb-3" {...props}>
      {segments.map(({ start, text, highlight }) =>
        highlight ? (
          <NativeText
            key={start}
            role="link"
            accessibilityHint={highlight.title}
            onPress={() => onSelect(highlight.key)}
            className={getHighlightClassName({ isSelected: highlight.key === selectedKey })}
          >
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
