import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';

export function SearchButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search"
      label="Search the library"
      onPress={() => navigation.navigate('LibrarySearch')}
    />
  );
}
