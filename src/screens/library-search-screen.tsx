import type { ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen } from '@/components/screen/screen';
import { StackHeader } from '@/components/screen/stack-header';
import { SearchField } from '@/components/ui/search-field';
import { SearchResults } from '@/features/search/components/search-results';
import { useLibrarySearch } from '@/features/search/hooks/use-library-search';

export function LibrarySearchScreen(): ReactElement {
  const { query, deferredQuery, results, setQuery } = useLibrarySearch();
  return (
    <Screen>
      <StackHeader title="Search">
        <SearchField
          autoFocus
          label="Name, author or phrase"
          value={query}
          onChangeText={setQuery}
        />
      </StackHeader>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {/* The key returns the list to its top for each query. */}
        <SearchResults key={deferredQuery} results={results} />
      </KeyboardAvoidingView>
    </Screen>
  );
}
