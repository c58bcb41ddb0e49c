import { isLargeDeletion } from '@/utils/text-diff';

import type { RecordStorage } from './record-storage';
import { DRAFT_VERSION_RECORD, type Draft, type DraftVersion } from './records/draft';

/** Each reason has its own limit, so periodic versions never evict one kept before a deletion. */
export const MAX_VERSION_COUNT_PER_REASON = 10;
export const VERSION_INTERVAL_MS = 10 * 60_000;

function getSequenceNumber(versionId: string): number {
  return Number(versionId.split(':')[1]);
}

function getIntervalIndex({ updatedAt }: Draft): number {
  return Math.floor(Date.parse(updatedAt) / VERSION_INTERVAL_MS);
}

/**
 * The earlier versions of drafts. A version's id is `<draftId>:<sequenceNumber>:<reason>`, so
 * ordering and eviction depend on neither the clock nor reading a body.
 */
export class DraftHistory {
  constructor(private readonly records: RecordStorage) {}

  /** Newest first. */
  async readVersions(draftId: string): Promise<DraftVersion[]> {
    return this.records.readRecords(DRAFT_VERSION_RECORD, await this.listIds(draftId));
  }

  /** Call before `nextDraft` is written. Rejects if a large deletion could not be backed up. */
  async recordChange(previousDraft: Draft, nextDraft: Draft): Promise<void> {
    if (previousDraft.body === nextDraft.body) return;
    if (isLargeDeletion(previousDraft.body, nextDraft.body)) {
      await this.addVersion(previousDraft, 'deletion');
    } else if (getIntervalIndex(previousDraft) !== getIntervalIndex(nextDraft)) {
      // A failed periodic version must not prevent saving the new text.
      await this.addVersion(previousDraft, 'periodic').catch(() => undefined);
    }
  }

  async addVersion(draft: Draft, reason: DraftVersion['reason']): Promise<void> {
    const { id: draftId, title, body, updatedAt, wordCount } = draft;
    const ids = await this.listIds(draftId);
    const id = `${draftId}:${Math.max(0, ...ids.map(getSequenceNumber)) + 1}:${reason}`;
    const version = { id, draftId, reason, title, body, updatedAt, wordCount };
    await this.records.writeRecord(DRAFT_VERSION_RECORD, id, version);
    const evictedIds = [id, ...ids]
      .filter((versionId) => versionId.endsWith(reason))
      .slice(MAX_VERSION_COUNT_PER_REASON);
    await this.records.deleteRecords(DRAFT_VERSION_RECORD, evictedIds);
  }

  async deleteVersions(draftId: string): Promise<void> {
    await this.records.deleteRecords(DRAFT_VERSION_RECORD, await this.listIds(draftId));
  }

  private async listIds(draftId: string): Promise<string[]> {
    return (await this.records.listIds(DRAFT_VERSION_RECORD))
      .filter((id) => id.startsWith(`${draftId}:`))
      .sort((left, right) => getSequenceNumber(right) - getSequenceNumber(left));
  }
}
