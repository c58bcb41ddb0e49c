import type { ReactElement } from 'react';

import { SectionDetail } from '@/features/book-club/components/section-detail';
import type { RootScreenProps } from '@/navigation/routes';

export function ClubSectionScreen({ route }: RootScreenProps<'ClubSection'>): ReactElement {
  const { clubId, sectionIndex } = route.params;
  // Quick taps on two sections change the params, and the note editor must follow them.
  return <SectionDetail key={`${clubId}:${sectionIndex}`} sectionKey={route.params} />;
}
