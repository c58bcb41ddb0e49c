import type { FindingAnchor } from '@/services/storage/records/analysis';
import { splitWords } from '@/utils/split-words';

/** A run of this many words rarely recurs by chance, so it marks the same part of a draft. */
const SHINGLE_WORD_COUNT = 5;
const NEIGHBOR_WORD_COUNT = 2;

function listShingles(words: string[]): string[] {
  return words
    .slice(SHINGLE_WORD_COUNT - 1)
    .map((_, index) => words.slice(index, index + SHINGLE_WORD_COUNT).join(' '));
}

/** Answers whether other text occurs in a text, ignoring case, punctuation and spacing. */
export class SearchableText {
  private readonly paddedText: string;
  private readonly words: string[];
  private shingles: Set<string> | undefined;

  constructor(text: string) {
    this.words = splitWords(text);
    this.paddedText = ` ${this.words.join(' ')} `;
  }

  /** Whether the quote occurs with its neighbouring words on at least one side. */
  containsAnchor({ prefix, quote, suffix }: FindingAnchor): boolean {
    const quoteWords = splitWords(quote);
    return [
      [...splitWords(prefix).slice(-NEIGHBOR_WORD_COUNT), ...quoteWords],
      [...quoteWords, ...splitWords(suffix).slice(0, NEIGHBOR_WORD_COUNT)],
    ]
      .filter((words) => words.length > quoteWords.length)
      .some((words) => this.paddedText.includes(` ${words.join(' ')} `));
  }

  countSharedShingles(otherText: string): number {
    const shingles = (this.shingles ??= new Set(listShingles(this.words)));
    return listShingles(splitWords(otherText)).filter((shingle) => shingles.has(shingle)).length;
  }
}
