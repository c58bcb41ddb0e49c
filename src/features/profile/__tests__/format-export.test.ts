import type { ClubNote } from '@/services/storage/records/club-note';
import { createDraft } from '@test/drafts';

import { formatExport, type ExportContents } from '../utils/format-export';

const getTimestamp = (day: number) => new Date(2027, 0, day, 12).toISOString();

function formatContents(contents: Partial<ExportContents>) {
  return formatExport({ drafts: [], notes: [], unreadableCount: 0, ...contents }, '2027-01-19');
}

function createNote(bookTitle: string, sectionIndex: number): ClubNote {
  const id = `note:${bookTitle}:${sectionIndex}`;
  const titles = { bookTitle, sectionTitle: 'Section' };
  return { id, clubId: bookTitle, sectionIndex, ...titles, body: id, updatedAt: getTimestamp(1) };
}

test('writes a draft’s details, then its body unchanged', () => {
  const body = '  The púca waited.\r\n\n\t“幽霊,” she said.';
  const draft = createDraft({ title: ' ', body, mood: 'Dread', updatedAt: getTimestamp(18) });
  expect(formatContents({ drafts: [draft] })).toContain(
    `Untitled\nStarted: 18 January 2027\nUpdated: 18 January 2027\nLength: 6 words\nMood: Dread\n\n${body}\n`,
  );
});

test('orders drafts newest first', () => {
  const drafts = [2, 9, 5].map((day) =>
    createDraft({ title: `Day ${day}`, updatedAt: getTimestamp(day) }),
  );
  expect(formatContents({ drafts }).match(/^Day \d/gm)).toEqual(['Day 9', 'Day 5', 'Day 2']);
});

test('orders notes by book, then by section', () => {
  const notes = [createNote('Frankenstein', 0), createNote('Dracula', 3), createNote('Dracula', 1)];
  expect(formatContents({ notes }).match(/^note:.*/gm)).toEqual([
    'note:Dracula:1',
    'note:Dracula:3',
    'note:Frankenstein:0',
  ]);
});
