import type {
  Book,
  BookClub,
  Essay,
  FolkloreEntry,
  Line,
  Location,
  Recommendation,
} from '@/services/api/types';
import type { Library } from '@/services/content/library';
import { LINE_KIND_LABELS, REGION_LABELS } from '@/utils/library-labels';

export type SearchTarget =
  | { kind: 'book'; item: Book }
  | { kind: 'essay'; item: Essay }
  | { kind: 'folklore'; item: FolkloreEntry }
  | { kind: 'location'; item: Location }
  | { kind: 'line'; item: Line }
  | { kind: 'club'; item: BookClub }
  | { kind: 'recommendation'; item: Recommendation };

export interface SearchDocument {
  target: SearchTarget;
  /** The title and its other spellings. */
  names: string[];
  details: string[];
  /** Markdown bodies. A locked item's are undefined. */
  texts: (string | undefined)[];
}

/** The searchable fields of every item, in the order that results of equal rank are listed. */
export function listSearchDocuments(library: Library): SearchDocument[] {
  return [
    ...library.books.map<SearchDocument>((item) => ({
      target: { kind: 'book', item },
      names: [item.title],
      details: [item.author, String(item.year)],
      texts: [item.note],
    })),
    ...library.essays.map<SearchDocument>((item) => ({
      target: { kind: 'essay', item },
      names: [item.title, item.topic],
      details: [item.subtitle],
      texts: [item.body],
    })),
    ...library.folklore.map<SearchDocument>((item) => ({
      target: { kind: 'folklore', item },
      names: [item.name, ...item.otherSpellings],
      details: [item.subtitle, item.tradition, REGION_LABELS[item.region]],
      texts: [item.body, item.history, ...(item.sources ?? [])],
    })),
    ...library.locations.map<SearchDocument>((item) => ({
      target: { kind: 'location', item },
      names: [item.name],
      details: [item.country],
      texts: [item.story, ...(item.sources ?? [])],
    })),
    ...library.lines.map<SearchDocument>((item) => ({
      target: { kind: 'line', item },
      names: [item.work],
      details: [item.author, String(item.year), LINE_KIND_LABELS[item.kind]],
      texts: [item.text, item.dissection],
    })),
    ...library.bookClub.map<SearchDocument>((item) => ({
      target: { kind: 'club', item },
      names: [item.bookTitle],
      details: [item.author, String(item.year)],
      texts: (item.sections ?? []).flatMap(({ title, introduction, questions }) => [
        title,
        introduction,
        ...questions,
      ]),
    })),
    ...library.recommendations.map<SearchDocument>((item) => ({
      target: { kind: 'recommendation', item },
      names: [item.title],
      details: [item.creator, String(item.year), item.kind],
      texts: [item.reason],
    })),
  ];
}
