import { z } from 'zod';

import { findingSchema } from '@/services/api/schemas/analysis';
import { createExcerpt } from '@/utils/create-excerpt';

import type { CollectionType } from '../summarized-collection';

const analysisSchema = z.object({
  id: z.string(),
  draftId: z.string().optional(),
  passage: z.string(),
  createdAt: z.iso.datetime(),
  status: z.enum(['pending', 'done', 'failed']),
  findings: z.array(findingSchema),
});

const summarySchema = analysisSchema
  .pick({ id: true, draftId: true, createdAt: true, status: true })
  .extend({ excerpt: z.string() });

export type Analysis = z.infer<typeof analysisSchema>;
export type AnalysisSummary = z.infer<typeof summarySchema>;

export const ANALYSIS_COLLECTION: CollectionType<Analysis, AnalysisSummary> = {
  record: { scope: 'user', name: 'analysis', schemaVersion: 1, schema: analysisSchema },
  summary: {
    scope: 'user',
    name: 'analysis-summary',
    schemaVersion: 1,
    schema: summarySchema,
    isDerived: true,
  },
  createSummary: ({ id, draftId, passage, createdAt, status }) => ({
    id,
    draftId,
    createdAt,
    status,
    excerpt: createExcerpt(passage),
  }),
};
