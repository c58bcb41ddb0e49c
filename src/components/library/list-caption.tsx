import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';

/** The count above a list, such as "10 of 30 open". */
export function ListCaption({ text }: { text: string }): ReactElement {
  return (
    <Text aria-live="polite" variant="label" tone="muted" className="mt-1 mb-4">
      {text}
    </Text>
  );
}
