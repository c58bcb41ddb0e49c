import type { ClubNote } from '@/services/storage/records/club-note';
import type { Draft } from '@/services/storage/records/draft';
import { formatCount } from '@/utils/format-count';
import { formatDate } from '@/utils/format-date';
import { formatDraftTitle } from '@/utils/format-draft-title';

const SEPARATOR = `\n\n${'='.repeat(40)}\n\n`;

export interface ExportContents {
  drafts: Draft[];
  notes: ClubNote[];
  /** Drafts and notes that are stored but could not be read. */
  unreadableCount: number;
}

export function describeUnreadableItems(count: number): string {
  const items = formatCount(count, 'draft or note', 'drafts or notes');
  return `${items} could not be read, and ${count === 1 ? 'was' : 'were'} not exported.`;
}

function formatEntry(
  title: string,
  fields: Record<string, string | undefined>,
  body: string,
): string {
  const lines = Object.entries(fields).flatMap(([name, value]) =>
    value ? `${name}: ${value}` : [],
  );
  return [title, ...lines, '', body].join('\n');
}

function formatDraft(draft: Draft): string {
  const fields = {
    Started: formatDate(draft.createdAt),
    Updated: formatDate(draft.updatedAt),
    Length: formatCount(draft.wordCount, 'word'),
    Prompt: draft.source?.text,
    Mood: draft.mood,
    Form: draft.form,
    Constraint: draft.constraint,
  };
  return formatEntry(formatDraftTitle(draft.title), fields, draft.body);
}

function formatNote({ bookTitle, sectionTitle, updatedAt, body }: ClubNote): string {
  const fields = { Section: sectionTitle, Updated: formatDate(updatedAt) };
  return formatEntry(`Notes on ${bookTitle}`, fields, body);
}

/** Drafts newest first, then notes in reading order. Every body is written unchanged. */
export function formatExport(
  { drafts, notes, unreadableCount }: ExportContents,
  exportDate: string,
): string {
  const headerLines = [
    `Exported from Irongall on ${formatDate(exportDate)}`,
    `${formatCount(drafts.length, 'draft')} and ${formatCount(notes.length, 'book club note')}`,
  ];
  if (unreadableCount > 0) headerLines.push(describeUnreadableItems(unreadableCount));

  const sortedDrafts = [...drafts].sort(
    (left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
  );
  const sortedNotes = [...notes].sort(
    (left, right) =>
      left.bookTitle.localeCompare(right.bookTitle) || left.sectionIndex - right.sectionIndex,
  );
  const entries = [...sortedDrafts.map(formatDraft), ...sortedNotes.map(formatNote)];
  return `${[headerLines.join('\n'), ...entries].join(SEPARATOR)}\n`;
}
