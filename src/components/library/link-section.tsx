import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/section';

import { LibraryRow, type LibraryLink } from './library-row';

interface LinkSectionProps {
  label: string;
  links: LibraryLink[];
  isCategoryVisible?: boolean;
}

/** An item's cross-references. Renders nothing when `links` is empty. */
export function LinkSection({ label, links, ...props }: LinkSectionProps): ReactElement | null {
  if (links.length === 0) return null;
  return (
    <Section label={label}>
      <View className="border-t border-border">
        {links.map((link) => (
          <LibraryRow key={link.id} link={link} {...props} />
        ))}
      </View>
    </Section>
  );
}
