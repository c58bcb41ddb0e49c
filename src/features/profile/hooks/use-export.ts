import { useState } from 'react';

import { useShowToast } from '@/components/ui/toast';
import { useAdapters } from '@/hooks/use-adapters';
import { CLUB_NOTE_RECORD } from '@/services/storage/records/club-note';
import { DRAFT_COLLECTION } from '@/services/storage/records/draft';
import type { Stores } from '@/stores/create-stores';
import { useStores } from '@/stores/stores-context';
import { getLocalDate } from '@/utils/format-date';

import { describeUnreadableItems, formatExport, type ExportContents } from '../utils/format-export';

export interface WritingExport {
  isExporting: boolean;
  /** Describes what the last export omitted. A toast would expire behind the share sheet. */
  omissionMessage: string | undefined;
  exportWriting(): void;
  clearOmission(): void;
}

async function readExportContents(stores: Stores): Promise<ExportContents> {
  const [drafts, draftIds, notes, noteIds] = await Promise.all([
    stores.drafts.getState().readAllDrafts(),
    stores.records.listIds(DRAFT_COLLECTION.record),
    stores.records.readAllRecords(CLUB_NOTE_RECORD),
    stores.records.listIds(CLUB_NOTE_RECORD),
  ]);
  const readableIds = new Set([...drafts, ...notes].map(({ id }) => id));
  const unreadableIds = [...draftIds, ...noteIds].filter((id) => !readableIds.has(id));
  return { drafts, notes, unreadableCount: unreadableIds.length };
}

export function useExport(): WritingExport {
  const { sharing } = useAdapters();
  const stores = useStores();
  const showToast = useShowToast();
  const [isExporting, setIsExporting] = useState(false);
  const [unreadableCount, setUnreadableCount] = useState(0);

  async function shareExportFile(): Promise<void> {
    const contents = await readExportContents(stores);
    setUnreadableCount(contents.unreadableCount);
    if (contents.drafts.length + contents.notes.length > 0) {
      const date = getLocalDate();
      await sharing.shareTextFile(`irongall-${date}.txt`, formatExport(contents, date));
    } else if (contents.unreadableCount === 0) {
      showToast('There is nothing to export yet.', 'info');
    }
  }

  return {
    isExporting,
    omissionMessage: unreadableCount > 0 ? describeUnreadableItems(unreadableCount) : undefined,
    clearOmission: () => setUnreadableCount(0),
    exportWriting: () => {
      setIsExporting(true);
      shareExportFile()
        .catch(() => showToast('The export failed. Your writing is untouched.', 'failure'))
        .finally(() => setIsExporting(false));
    },
  };
}
