import { randomUUID } from 'expo-crypto';

import { ANALYSIS_TIMEOUT_MS } from '@/constants/analysis';
import { ApiError, type ApiClient, type ApiErrorCode } from '@/services/api/api-client';
import type { AnalysisResponse, Finding } from '@/services/api/types';
import type { Analysis } from '@/services/storage/records/analysis';
import type { Stores } from '@/stores/create-stores';
import { getLocalDate } from '@/utils/format-date';

import { areComparable, compareAnalyses } from './utils/compare-analyses';

/** How many of a draft's earlier analyses are searched for one that covers the same text. */
const MAX_BASELINE_CANDIDATE_COUNT = 20;

export type AnalysisInput = Pick<Analysis, 'passage' | 'draftId'>;

function isValidFinding(passage: string, { start, end, quote }: Finding): boolean {
  return start >= 0 && start < end && end <= passage.length && passage.slice(start, end) === quote;
}

async function requestAnalysis(api: ApiClient, passage: string): Promise<AnalysisResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), ANALYSIS_TIMEOUT_MS);
  // The signal cancels only the analysis request, not a registration that it is waiting for.
  const timeout = new Promise<never>((_resolve, reject) =>
    controller.signal.addEventListener('abort', () => reject(new ApiError('timeout'))),
  );
  try {
    const response = await Promise.race([api.analyzePassage(passage, controller.signal), timeout]);
    const findings = response.findings.filter((finding) => isValidFinding(passage, finding));
    return { ...response, findings };
  } finally {
    clearTimeout(timer);
  }
}

async function compareWithBaseline(
  { analyses, drafts }: Stores,
  analysis: Analysis,
): Promise<Pick<Analysis, 'isDraftExcerpt' | 'comparison'>> {
  if (!analysis.draftId) return {};
  const { value: draft } = await drafts.getState().readDraft(analysis.draftId);
  if (!draft) return {};
  const omittedText = draft.body.replace(analysis.passage.trim(), '\n');
  const isDraftExcerpt = analysis.isDraftExcerpt ?? omittedText.trim() !== '';
  const { summaries, loadAnalysis } = analyses.getState();
  const candidates = summaries
    .slice(summaries.findIndex(({ id }) => id === analysis.id) + 1)
    .filter(({ draftId, status }) => draftId === draft.id && status === 'done');

  for (const { id } of candidates.slice(0, MAX_BASELINE_CANDIDATE_COUNT)) {
    const baseline = await loadAnalysis(id);
    if (baseline && areComparable(baseline, { ...analysis, isDraftExcerpt })) {
      return { isDraftExcerpt, comparison: compareAnalyses(baseline, analysis, omittedText) };
    }
  }
  return { isDraftExcerpt };
}

/** Returns the latest attempt at `input` if it is pending or failed, and otherwise a new analysis. */
export async function findOrCreateAnalysis(
  { analyses }: Stores,
  input: AnalysisInput,
): Promise<Analysis> {
  const { summaries, loadAnalysis } = analyses.getState();
  const latest = summaries.find(({ draftId }) => draftId === input.draftId);
  const unfinished = latest && latest.status !== 'done' ? await loadAnalysis(latest.id) : undefined;
  if (unfinished?.passage === input.passage) return unfinished;
  return {
    ...input,
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    sequenceNumber: (summaries[0]?.sequenceNumber ?? 0) + 1,
    status: 'pending',
    findings: [],
  };
}

/**
 * Sends the passage and stores the outcome, whether or not a screen is still open. An analysis
 * that is already done keeps its result until a new one arrives. Resolves to the failure's code.
 */
export async function runAnalysis(
  api: ApiClient,
  stores: Stores,
  analysis: Analysis,
): Promise<ApiErrorCode | undefined> {
  const { saveAnalysis, updateAnalysis } = stores.analyses.getState();
  const requestDate = getLocalDate();
  const hasResult = analysis.status === 'done';

  async function recordFreeTierCount(remainingCount: number): Promise<void> {
    const { tier, refreshEntitlement } = stores.entitlement.getState();
    // The server treated the install as free, so one side's entitlement is out of date.
    if (tier === 'premium') void refreshEntitlement();
    await stores.quota.getState().recordRemainingCount(remainingCount, requestDate);
  }

  if (!hasResult) await saveAnalysis({ ...analysis, status: 'pending', failureCode: undefined });
  try {
    const { remainingAnalysisCount, ...result } = await requestAnalysis(api, analysis.passage);
    const revision = await compareWithBaseline(stores, { ...analysis, ...result });
    if (remainingAnalysisCount !== null) await recordFreeTierCount(remainingAnalysisCount);
    await updateAnalysis(analysis.id, { ...result, ...revision, status: 'done' });
    return undefined;
  } catch (error) {
    const failureCode = error instanceof ApiError ? error.code : 'invalid_response';
    if (failureCode === 'quota_exceeded') await recordFreeTierCount(0);
    if (!hasResult) await updateAnalysis(analysis.id, { status: 'failed', failureCode });
    return failureCode;
  }
}
