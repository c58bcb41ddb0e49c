import { shallow } from 'zustand/shallow';

import type { Finding } from '@/services/api/types';
import type { FindingAnchor } from '@/services/storage/records/analysis';
import { CONTEXT_LENGTH } from '@/utils/locate-phrase';
import { splitWords } from '@/utils/split-words';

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

function getQuoteKey({ quote }: FindingAnchor): string {
  return splitWords(quote).join(' ');
}

/** Whether one quote extends the other in the same context, as a server release can make it. */
function isResizedQuote(left: FindingAnchor, right: FindingAnchor): boolean {
  const [shorter, longer] = left.quote.length < right.quote.length ? [left, right] : [right, left];
  return (
    left.ruleId === right.ruleId &&
    ((left.prefix === right.prefix && longer.quote.startsWith(shorter.quote)) ||
      (left.suffix === right.suffix && longer.quote.endsWith(shorter.quote)))
  );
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
 * Returns, for each of `anchors`, the candidate for the same phrase. A candidate is used once: it
 * goes to the anchor that shares the most context with it. For equal quotes `ruleId` only breaks a
 * tie, since a server release can move a phrase to another rule.
 */
export function matchAnchors<Candidate extends FindingAnchor>(
  anchors: FindingAnchor[],
  candidates: Candidate[],
): (Candidate | undefined)[] {
  const candidateKeys = candidates.map(getQuoteKey);
  const pairs = anchors.flatMap((anchor, index) => {
    const key = getQuoteKey(anchor);
    return candidates
      .filter(
        (candidate, candidateIndex) =>
          candidateKeys[candidateIndex] === key || isResizedQuote(anchor, candidate),
      )
      .map((candidate) => ({
        index,
        candidate,
        contextScore: countSharedContextWords(anchor, candidate),
        ruleScore: Number(anchor.ruleId === candidate.ruleId),
      }));
  });
  pairs.sort(
    (left, right) => right.contextScore - left.contextScore || right.ruleScore - left.ruleScore,
  );
  const matches = anchors.map((): Candidate | undefined => undefined);
  for (const { index, candidate } of pairs) {
    if (!matches.includes(candidate)) matches[index] ??= candidate;
  }
  return matches;
}
