import type { ReadResult, RecordStorage } from './record-storage';
import type { RecordType } from './record-type';

interface Identified {
  id: string;
}

export interface CollectionType<Value, Summary> {
  record: RecordType<Value>;
  summary: RecordType<Summary>;
  createSummary: (value: Value) => Summary;
}

/** Stores a small summary beside each record, so that a list loads without reading any body. */
export class SummarizedCollection<Value extends Identified, Summary extends Identified> {
  constructor(
    private readonly records: RecordStorage,
    private readonly type: CollectionType<Value, Summary>,
  ) {}

  /** Reads a record itself only if it has no summary, or to retry one that was unreadable. */
  async readSummaries(): Promise<Summary[]> {
    const { record, summary, createSummary } = this.type;
    const ids = await this.records.listIds(record);
    const summaries = await this.records.readRecords(summary, ids);
    const summariesById = new Map(summaries.map((value) => [value.id, value]));
    const remainingIds = ids.filter(
      (id) => !summariesById.has(id) || this.records.isUnreadable(record, id),
    );
    for (const value of await this.records.readRecords(record, remainingIds)) {
      summariesById.set(value.id, createSummary(value));
    }
    return [...summariesById.values()];
  }

  readValue(id: string): Promise<ReadResult<Value>> {
    return this.records.readRecord(this.type.record, id);
  }

  readAllValues(): Promise<Value[]> {
    return this.records.readAllRecords(this.type.record);
  }

  /** The old summary goes first, so that an interrupted write cannot leave a stale one. */
  async writeValue(value: Value): Promise<Summary> {
    const summary = this.type.createSummary(value);
    await this.records.deleteRecords(this.type.summary, [value.id]);
    await this.records.writeRecord(this.type.record, value.id, value);
    // The value is saved even if this write fails; readSummaries rebuilds a missing summary.
    await this.records.writeRecord(this.type.summary, value.id, summary).catch(() => undefined);
    return summary;
  }

  async deleteValues(ids: string[]): Promise<void> {
    await this.records.deleteRecords(this.type.summary, ids);
    await this.records.deleteRecords(this.type.record, ids);
  }
}
