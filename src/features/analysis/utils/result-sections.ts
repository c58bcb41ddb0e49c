import type { Dimension, Finding } from '@/services/api/types';
import type { Analysis, FindingAnchor, FindingChange } from '@/services/storage/records/analysis';
import { createPhraseAnchor, locatePhrase } from '@/utils/locate-phrase';

import { DIMENSIONS, getLockedCount } from './dimensions';
import { createAnchor, matchAnchors } from './finding-anchors';

export interface ResultFinding extends Finding {
  key: string;
  change: FindingChange | undefined;
  /** The stored dismissal that applies to this finding. */
  dismissal: FindingAnchor | undefined;
  /** Whether the phrase has gone from the linked draft. */
  isRevised: boolean;
}

export interface ResultSection {
  dimension: Dimension;
  isLocked: boolean;
  /** Excludes dismissed findings. */
  findingCount: number;
  findings: ResultFinding[];
  goneFindings: Finding[];
}

export type ResultRow = { key: string; section: ResultSection } & (
  | { kind: 'heading' | 'locked' | 'gone' | 'chart'; finding?: undefined }
  | { kind: 'finding'; finding: ResultFinding }
);

export function createResultFindings(
  { passage, findings, comparison }: Analysis,
  dismissals: FindingAnchor[],
  draftBody: string = passage,
): ResultFinding[] {
  const isPassageEdited = !draftBody.includes(passage);
  const anchors = findings.map((finding) => createAnchor(passage, finding));
  const matchedDismissals = matchAnchors(anchors, dismissals);
  return findings.map((finding, index) => ({
    ...finding,
    key: `${finding.ruleId}:${finding.start}`,
    change: comparison?.changes[index],
    dismissal: matchedDismissals[index],
    isRevised: isPassageEdited && !locatePhrase(draftBody, createPhraseAnchor(passage, finding)),
  }));
}

/** The four sections of a result, readable ones first. Findings keep the server's ranking. */
export function createSections(
  analysis: Analysis,
  dismissals: FindingAnchor[],
  draftBody: string | undefined,
): ResultSection[] {
  const allFindings = createResultFindings(analysis, dismissals, draftBody);

  return DIMENSIONS.map((dimension) => {
    const isInDimension = (finding: Finding): boolean => finding.dimension === dimension;
    const findings = allFindings.filter(isInDimension);
    const lockedCount = getLockedCount(analysis, dimension);
    return {
      dimension,
      isLocked: lockedCount !== undefined,
      findingCount: lockedCount ?? excludeDismissed(findings).length,
      findings,
      goneFindings: analysis.comparison?.goneFindings.filter(isInDimension) ?? [],
    };
  }).sort((left, right) => Number(left.isLocked) - Number(right.isLocked));
}

export function excludeDismissed(findings: ResultFinding[]): ResultFinding[] {
  return findings.filter(({ dismissal }) => !dismissal);
}

/** Where revision continues: the finding after the last revised one. Undefined if none is revised. */
export function findNextFinding(sections: ResultSection[]): ResultFinding | undefined {
  const findings = excludeDismissed(sections.flatMap((section) => section.findings));
  const index = findings.findLastIndex(({ isRevised }) => isRevised);
  if (index === -1) return undefined;
  return findings[index + 1] ?? findings.find(({ isRevised }) => !isRevised);
}

/** The rows that draw `section`. The first row's key is the section's dimension. */
export function createRows(section: ResultSection): ResultRow[] {
  const { dimension, findings, goneFindings } = section;
  if (section.isLocked) return [{ kind: 'locked', key: dimension, section }];
  const rows: ResultRow[] = [{ kind: 'heading', key: dimension, section }];
  for (const finding of findings) {
    rows.push({ kind: 'finding', key: finding.key, section, finding });
  }
  if (goneFindings.length > 0) rows.push({ kind: 'gone', key: `${dimension}:gone`, section });
  return [...rows, { kind: 'chart', key: `${dimension}:chart`, section }];
}
