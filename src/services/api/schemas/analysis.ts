import { z } from 'zod';

import type { AnalysisResponse } from '../types';

const canonRange = z.object({ low: z.number(), high: z.number() });

export const findingSchema = z.object({
  dimension: z.enum(['voice', 'atmosphere', 'tension', 'rhythm']),
  ruleId: z.string(),
  title: z.string(),
  essayId: z.enum(['fog', 'silence', 'dread', 'house', 'complicity', 'sea']),
  quote: z.string(),
  start: z.int(),
  end: z.int(),
  runEnd: z.int().optional(),
  reason: z.string(),
});

const metricsSchema = z.object({
  atmosphere: z.object({
    senses: z.array(
      z.object({
        sense: z.enum(['sight', 'sound', 'touch', 'smell', 'taste']),
        count: z.int(),
        perThousandWords: z.number(),
        canonRange,
      }),
    ),
  }),
  voice: z
    .object({
      narrationWordCount: z.int(),
      speechWordCount: z.int(),
      speechShare: z.number(),
      canonRange,
    })
    .optional(),
  tension: z
    .object({
      fearPositions: z.array(z.number()),
      paceChanges: z.array(
        z.object({ position: z.number(), direction: z.enum(['faster', 'slower']) }),
      ),
      fearPerThousandWords: z.number(),
      canonRange,
    })
    .optional(),
  rhythm: z
    .object({
      sentences: z.array(z.object({ start: z.int(), end: z.int(), wordCount: z.int() })),
      meanWordCount: z.number(),
      canonRange,
    })
    .optional(),
});

export const analysisResponseSchema = z.object({
  findings: z.array(findingSchema),
  metrics: metricsSchema,
  lockedFindingCounts: z.object({ voice: z.int(), tension: z.int(), rhythm: z.int() }).partial(),
  remainingAnalysisCount: z.int().nullable(),
}) satisfies z.ZodType<AnalysisResponse>;
