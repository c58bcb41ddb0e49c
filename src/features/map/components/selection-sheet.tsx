import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { LibraryRow, type LibraryLink } from '@/components/library/library-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Location } from '@/services/api/types';

import { LocationSummary } from './location-summary';

interface SelectionSheetProps extends Omit<ComponentProps<typeof LocationSummary>, 'location'> {
  isOpen: boolean;
  locations: Location[];
  createLink: (location: Location) => LibraryLink;
  onClose: () => void;
}

/** Summarises one location, or lists several that are too close for separate pins. */
export function SelectionSheet({
  isOpen,
  locations,
  createLink,
  onClose,
  ...props
}: SelectionSheetProps): ReactElement {
  const onlyLocation = locations.length === 1 ? locations[0] : undefined;
  return (
    <Sheet isOpen={isOpen} isModal={false} onClose={onClose}>
      {onlyLocation ? (
        <LocationSummary location={onlyLocation} {...props} />
      ) : (
        <View>
          <Text role="heading" variant="heading" className="mb-2">
            {`${locations.length} places here`}
          </Text>
          {locations.map((location) => (
            <LibraryRow key={location.id} link={createLink(location)} />
          ))}
        </View>
      )}
    </Sheet>
  );
}
