import { getRecordKey } from '@/services/storage/record-type';
import { CLUB_NOTE_RECORD } from '@/services/storage/records/club-note';
import { useDeviceStore } from '@/stores/stores-context';

const NOTE_KEY_PREFIX = getRecordKey(CLUB_NOTE_RECORD, '');

export function useUnreadableNoteCount(): number {
  return useDeviceStore(
    (state) => state.unreadableKeys.filter((key) => key.startsWith(NOTE_KEY_PREFIX)).length,
  );
}
