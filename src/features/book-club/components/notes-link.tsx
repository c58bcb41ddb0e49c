import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useClubNotesStore } from '@/stores/stores-context';
import { formatCount } from '@/utils/format-count';

export function NotesLink({ onPress }: { onPress: () => void }): ReactElement {
  const noteCount = useClubNotesStore((state) => state.notes.length);
  const summary = noteCount === 0 ? 'Private' : formatCount(noteCount, 'note');
  return (
    <Card className="mb-4 py-0">
      <ListRow
        icon="notebook-pen"
        label="Your notes"
        description={`${summary}, kept on this phone`}
        trailingIcon="chevron-right"
        onPress={onPress}
      />
    </Card>
  );
}
