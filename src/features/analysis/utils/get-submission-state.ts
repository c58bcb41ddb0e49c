import type { Analysis } from '@/services/storage/records/analysis';

import { describeFailure, OFFLINE_FAILURE, type FailureDescription } from './describe-failure';

export type SubmissionState =
  | { kind: 'editing' | 'pending'; failure?: undefined }
  | { kind: 'offline' | 'failed'; failure: FailureDescription };

/** `attempt` is the last analysis submitted. Its failure stops applying once `text` differs. */
export function getSubmissionState(
  text: string,
  attempt: Analysis | undefined,
  isOnline: boolean,
): SubmissionState {
  if (attempt?.status === 'pending') return { kind: 'pending' };
  if (!isOnline) return { kind: 'offline', failure: OFFLINE_FAILURE };
  if (attempt?.status === 'failed' && attempt.passage === text) {
    return { kind: 'failed', failure: describeFailure(attempt.failureCode) };
  }
  return { kind: 'editing' };
}
