import { ApiError } from '@/services/api/api-client';
import type { AnalysisResponse, Dimension, Finding, Metrics, Tier } from '@/services/api/types';
import { countWords } from '@/utils/count-words';

import type { Scenario } from '../scenario';

/** The fake flags the first three words of each of the first sentences, in this order. */
const FINDING_DIMENSIONS: Dimension[] = ['atmosphere', 'voice', 'atmosphere', 'tension', 'rhythm'];
const SENSES = ['sight', 'sound', 'touch', 'smell', 'taste'] as const;
const SENTENCE_PATTERN = /\p{L}[^.!?]*/gu;

function createFindings(passage: string): Finding[] {
  const sentences = [...passage.matchAll(SENTENCE_PATTERN)];
  return FINDING_DIMENSIONS.flatMap((dimension, index) => {
    const sentence = sentences[index];
    if (!sentence) return [];
    const quote = sentence[0].split(' ').slice(0, 3).join(' ');
    return {
      dimension,
      ruleId: `sample_${dimension}`,
      title: `Sample ${dimension} finding`,
      essayId: dimension === 'atmosphere' ? 'fog' : 'dread',
      quote,
      start: sentence.index,
      end: sentence.index + quote.length,
      reason: `The fake analyser flags the start of sentence ${index + 1}.`,
    };
  });
}

function createMetrics(passage: string): Metrics {
  const wordCount = countWords(passage);
  const sentences = [...passage.matchAll(SENTENCE_PATTERN)].map(({ 0: text, index }) => ({
    start: index,
    end: index + text.length,
    wordCount: countWords(text),
  }));
  const canonRange = { low: 2, high: 20 };
  return {
    atmosphere: {
      senses: SENSES.map((sense, count) => ({
        sense,
        count,
        perThousandWords: (1000 * count) / wordCount,
        canonRange,
      })),
    },
    voice: {
      narrationWordCount: wordCount,
      speechWordCount: 0,
      speechShare: 0,
      canonRange: { low: 0, high: 0.5 },
    },
    tension: { fearPositions: [], paceChanges: [], fearPerThousandWords: 0, canonRange },
    rhythm: { sentences, meanWordCount: wordCount / sentences.length, canonRange },
  };
}

export function createFakeAnalysis(
  passage: string,
  tier: Tier,
  remainingAnalysisCount: number,
): AnalysisResponse {
  const findings = createFindings(passage);
  const metrics = createMetrics(passage);
  if (tier === 'premium')
    return { findings, metrics, lockedFindingCounts: {}, remainingAnalysisCount: null };

  const selectFindings = (dimension: Dimension): Finding[] =>
    findings.filter((finding) => finding.dimension === dimension);
  return {
    findings: selectFindings('atmosphere'),
    metrics: { atmosphere: metrics.atmosphere },
    lockedFindingCounts: {
      voice: selectFindings('voice').length,
      tension: selectFindings('tension').length,
      rhythm: selectFindings('rhythm').length,
    },
    remainingAnalysisCount,
  };
}

/** Fails as the real client would. `slow` never answers, and rejects once `signal` aborts. */
export function failAnalysis(
  mode: Exclude<Scenario['analysisMode'], 'server' | 'ok'>,
  signal: AbortSignal,
): Promise<never> {
  return new Promise((_resolve, reject) => {
    if (mode === 'slow') signal.addEventListener('abort', () => reject(new ApiError('timeout')));
    else reject(new ApiError(mode === 'error' ? 'service_unavailable' : 'not_english'));
  });
}
