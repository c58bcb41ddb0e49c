import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface TextHeightProbeProps {
  text: string;
  onMeasure: (height: number) => void;
}

/** Measures `text` invisibly in the body's typeface: an input cannot report a character's position. */
export function TextHeightProbe({ text, onMeasure }: TextHeightProbeProps): ReactElement {
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => onMeasure(nativeEvent.layout.height)}
      className="pointer-events-none absolute inset-x-0 top-0 opacity-0"
    >
      <Text variant="reading" textBreakStrategy="simple">
        {text}
      </Text>
    </View>
  );
}
