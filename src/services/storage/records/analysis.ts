import { z } from 'zod';

import { analysisResponseSchema, findingSchema } from '@/services/api/schemas/analysis';
import { countWords } from '@/utils/count-words';
import { createExcerpt } from '@/utils/create-excerpt';

import type { RecordType } from '../record-type';
import type { CollectionType } from '../summarized-collection';

const comparisonSchema = z.object({
  /** The dimensions that both analyses cover. */
  dimensions: z.array(findingSchema.shape.dimension),
  goneFindings: z.array(findingSchema),
  /** One entry for each of `findings`. `uncompared`: the earlier analysis did not cover it. */
  changes: z.array(z.enum(['remaining', 'new', 'uncompared'])),
  /** Whether a finding was left out because only one of the analyses covers its text. */
  isPartial: z.boolean(),
});

const analysisSchema = z.object({
  id: z.string(),
  draftId: z.string().optional(),
  passage: z.string(),
  createdAt: z.iso.datetime(),
  /** The order of creation, which `createdAt` does not give once the clock has been set back. */
  sequenceNumber: z.int().optional(),
  status: z.enum(['pending', 'done', 'failed']),
  findings: z.array(findingSchema),
  metrics: analysisResponseSchema.shape.metrics.optional(),
  lockedFindingCounts: analysisResponseSchema.shape.lockedFindingCounts.optional(),
  /** An ApiErrorCode. Absent if the app was terminated during the request. */
  failureCode: z.string().optional(),
  /** Whether the draft held text besides `passage`. */
  isDraftExcerpt: z.boolean().optional(),
  /** The changes since an earlier analysis of the same draft. */
  comparison: comparisonSchema.optional(),
});

const summarySchema = analysisSchema
  .pick({ id: true, draftId: true, createdAt: true, sequenceNumber: true, status: true })
  .extend({
    excerpt: z.string(),
    wordCount: z.int(),
    findingCount: z.int(),
    lockedFindingCount: z.int(),
  });

const findingAnchorSchema = z.object({
  ruleId: z.string(),
  prefix: z.string(),
  quote: z.string(),
  suffix: z.string(),
});

const quotaUsageSchema = z.object({ date: z.iso.date(), usedCount: z.int() });

export type Analysis = z.infer<typeof analysisSchema>;
export type AnalysisSummary = z.infer<typeof summarySchema>;
export type Comparison = z.infer<typeof comparisonSchema>;
export type FindingChange = Comparison['changes'][number];
/** Identifies a finding by its text, since offsets do not survive an edit. */
export type FindingAnchor = z.infer<typeof findingAnchorSchema>;
export type QuotaUsage = z.infer<typeof quotaUsageSchema>;

export function sumLockedCounts(counts: Analysis['lockedFindingCounts'] = {}): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

export const ANALYSIS_COLLECTION: CollectionType<Analysis, AnalysisSummary> = {
  record: { scope: 'user', name: 'analysis', schemaVersion: 1, schema: analysisSchema },
  summary: {
    scope: 'user',
    name: 'analysis-summary',
    schemaVersion: 1,
    schema: summarySchema,
    isDerived: true,
  },
  createSummary: (analysis) => ({
    id: analysis.id,
    draftId: analysis.draftId,
    createdAt: analysis.createdAt,
    sequenceNumber: analysis.sequenceNumber,
    status: analysis.status,
    excerpt: createExcerpt(analysis.passage),
    wordCount: countWords(analysis.passage),
    findingCount: analysis.findings.length,
    lockedFindingCount: sumLockedCounts(analysis.lockedFindingCounts),
  }),
};

/** A record's id is the id of its draft, or of its analysis if that has no draft. */
export const DISMISSALS_RECORD: RecordType<FindingAnchor[]> = {
  scope: 'user',
  name: 'dismissed-findings',
  schemaVersion: 1,
  schema: z.array(findingAnchorSchema),
};

export const PASTE_BOX_RECORD: RecordType<string> = {
  scope: 'user',
  name: 'paste-box',
  schemaVersion: 1,
  schema: z.string(),
};

export const QUOTA_USAGE_RECORD: RecordType<QuotaUsage> = {
  scope: 'app',
  name: 'quota-usage',
  schemaVersion: 1,
  schema: quotaUsageSchema,
  isDerived: true,
};
