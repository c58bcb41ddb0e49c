import { shallow } from 'zustand/shallow';

import type { Finding } from '@/services/api/types';
import type { FindingAnchor } from '@/services/storage/records/analysis';
import { splitWords } from '@/utils/split-words';

const CONTEXT_LENGTH = 60;

export function createAnchor(passage: string, finding: Finding): FindingAnchor {
  const { ruleId, quote, start, end } = finding;
  return {
    ruleId,
    prefix: passage.slice(Math.max(0, start - CONTEXT_LENGTH), start),
    quote,
    suffix: passage.slice(end, end + CONTEXT_LENGTH),
  };
}

/** Appends `anchor`, unless `anchors` already has an identical one. */
export function addAnchor(anchors: FindingAnchor[], anchor: FindingAnchor): FindingAnchor[] {
  return anchors.some((other) => shallow(other, anchor)) ? anchors : [...anchors, anchor];
}

function getFaultKey({ ruleId, quote }: FindingAnchor): string {
  return `${ruleId}:${splitWords(quote).join(' ')}`;
}

function countLeadingMatches(left: string[], right: string[]): number {
  const mismatchIndex = left.findIndex((word, index) => word !== right[index]);
  return mismatchIndex === -1 ? left.length : mismatchIndex;
}

function countSharedContextWords(left: FindingAnchor, right: FindingAnchor): number {
  return (
    countLeadingMatches(splitWords(left.prefix).reverse(), splitWords(right.prefix).reverse()) +
    countLeadingMatches(splitWords(left.suffix), splitWords(right.suffix))
  );
}

/**
 * Returns, for each of `anchors`, the candidate with the same rule and quote. A candidate is used
 * once; where a phrase repeats, it goes to the anchor that shares the most context with it.
 */
export function matchAnchors<Candidate extends FindingAnchor>(
  anchors: FindingAnchor[],
  candidates: Candidate[],
): (Candidate | undefined)[] {
  const candidateKeys = candidates.map(getFaultKey);
  const pairs = anchors.flatMap((anchor, index) => {
    const key = getFaultKey(anchor);
    return candidates
      .filter((_, candidateIndex) => candidateKeys[candidateIndex] === key)
      .map((candidate) => ({
        index,
        candidate,
        score: countSharedContextWords(anchor, candidate),
      }));
  });
  const matches = anchors.map((): Candidate | undefined => undefined);
  for (const { index, candidate } of pairs.sort((left, right) => right.score - left.score)) {
    if (!matches.includes(candidate)) matches[index] ??= candidate;
  }
  return matches;
}
