import type { z } from 'zod';

/**
 * `user`: what the user wrote; "Delete all local data" removes it.
 * `app`: the app's own state, which that action keeps.
 * `cache`: reproducible data, which that action also keeps.
 */
type RecordScope = 'user' | 'app' | 'cache';

/** Describes one stored format. A record's key is `<scope>:<name>:<id>`. */
export interface RecordType<Value> {
  scope: RecordScope;
  name: string;
  schemaVersion: number;
  schema: z.ZodType<Value>;
  /** Marks data that can be rebuilt: an unreadable record is neither reported nor preserved. */
  isDerived?: boolean;
}

/** The id of a record whose type has one instance. */
export const SINGLETON_ID = 'current';

/** Android cannot read back a value over 2 MB, and a UTF-16 code unit takes at most 3 bytes. */
export const MAX_RECORD_LENGTH = 640_000;

export class RecordTooLargeError extends Error {}

export function getRecordKey(type: RecordType<unknown>, id: string): string {
  return `${type.scope}:${type.name}:${id}`;
}

export function serializeRecord<Value>(type: RecordType<Value>, data: Value): string {
  const json = JSON.stringify({ schemaVersion: type.schemaVersion, data });
  if (json.length > MAX_RECORD_LENGTH) {
    throw new RecordTooLargeError(
      `A ${type.name} record of length ${json.length} exceeds ${MAX_RECORD_LENGTH}.`,
    );
  }
  return json;
}

/** Throws when `json` is malformed, has another schema version or fails the schema. */
export function parseRecord<Value>(type: RecordType<Value>, json: string): Value {
  const { schemaVersion, data } = JSON.parse(json) as Record<string, unknown>;
  if (schemaVersion !== type.schemaVersion) {
    throw new Error(`A ${type.name} record has unsupported schemaVersion ${schemaVersion}.`);
  }
  return type.schema.parse(data);
}
