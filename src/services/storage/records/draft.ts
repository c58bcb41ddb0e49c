import { z } from 'zod';

import { createExcerpt } from '@/utils/create-excerpt';

import type { RecordType } from '../record-type';
import type { CollectionType } from '../summarized-collection';

/** What a draft was started from. The text is copied, so that it outlives the content pack. */
const sourceSchema = z.object({
  kind: z.enum(['prompt', 'folklore', 'location']),
  id: z.string(),
  text: z.string(),
});

const draftSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  promptId: z.string().optional(),
  source: sourceSchema.optional(),
  mood: z.string().optional(),
  form: z.string().optional(),
  constraint: z.string().optional(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  wordCount: z.int(),
});

const summarySchema = draftSchema
  .pick({ id: true, title: true, updatedAt: true, wordCount: true })
  .extend({ excerpt: z.string() });

const versionSchema = draftSchema
  .pick({ title: true, body: true, updatedAt: true, wordCount: true })
  .extend({
    id: z.string(),
    draftId: z.string(),
    reason: z.enum(['periodic', 'deletion', 'restore']),
  });

export type DraftSource = z.infer<typeof sourceSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type DraftSummary = z.infer<typeof summarySchema>;
export type DraftVersion = z.infer<typeof versionSchema>;
export type DraftSetup = Pick<Draft, 'promptId' | 'source' | 'mood' | 'form' | 'constraint'>;

export const DRAFT_COLLECTION: CollectionType<Draft, DraftSummary> = {
  record: { scope: 'user', name: 'draft', schemaVersion: 1, schema: draftSchema },
  summary: {
    scope: 'user',
    name: 'draft-summary',
    schemaVersion: 1,
    schema: summarySchema,
    isDerived: true,
  },
  createSummary: ({ id, title, body, updatedAt, wordCount }) => ({
    id,
    title,
    updatedAt,
    wordCount,
    excerpt: createExcerpt(body),
  }),
};

export const DRAFT_VERSION_RECORD: RecordType<DraftVersion> = {
  scope: 'user',
  name: 'draft-version',
  schemaVersion: 1,
  schema: versionSchema,
};
