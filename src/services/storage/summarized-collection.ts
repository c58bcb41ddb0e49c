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

  /** The records are authoritative: one that has no summary is summarised here. */
  async readSummaries(): Promise<Summary[]> {
    const ids = await this.records.listIds(this.type.record);
    const summaries = await this.records.readRecords(this.type.summary, ids);
    const summarizedIds = new Set(summaries.map(({ id }) => id));
    const remainingIds = ids.filter((id) => !summarizedIds.has(id));
    const remainingValues = await this.records.readRecords(this.type.record, remainingIds);
    return [...summaries, ...remainingValues.map(this.type.createSummary)];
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

  async deleteValue(id: string): Promise<void> {
    await this.records.deleteRecords(this.type.summary, [id]);
    await this.records.deleteRecords(this.type.record, [id]);
  }
}
