import type { Essay, Finding, Line } from '@/services/api/types';
import type { Library } from '@/services/content/library';
import { createRandom } from '@/utils/create-random';

interface Lesson {
  essay: Essay;
  /** A readable line on the same topic, present only when `essay` is locked. */
  line?: Line;
}

/** What teaches a finding's point. One rule always leads to the same line. */
export function findLesson(
  { essays, lines }: Pick<Library, 'essays' | 'lines'>,
  { essayId, ruleId }: Finding,
  isLocked: (item: Essay | Line) => boolean,
): Lesson | undefined {
  const essay = essays.find(({ id }) => id === essayId);
  if (!essay) return undefined;
  if (!isLocked(essay)) return { essay };
  const readableLines = lines.filter((line) => line.essayId === essayId && !isLocked(line));
  return { essay, line: readableLines[Math.floor(createRandom(ruleId)(0, readableLines.length))] };
}
