import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';

/** Matches a title too long for the display size, or with a word that could break at that size. */
const LONG_TITLE_PATTERN = /.{29}|\S{13}/;

interface PageTitleProps {
  title: string;
  className?: string;
}

export function PageTitle({ title, className }: PageTitleProps): ReactElement {
  const variant = LONG_TITLE_PATTERN.test(title) ? 'title' : 'display';
  return (
    <Text role="heading" variant={variant} className={className}>
      {title}
    </Text>
  );
}
