import type { Metrics } from '@/services/api/types';
import { formatCount } from '@/utils/format-count';

export type AtmosphereMetrics = Metrics['atmosphere'];
export type VoiceMetrics = NonNullable<Metrics['voice']>;
export type TensionMetrics = NonNullable<Metrics['tension']>;
export type RhythmMetrics = NonNullable<Metrics['rhythm']>;
export type CanonRange = VoiceMetrics['canonRange'];

/** In a short passage one or two words exceed a canon range by chance. */
const MIN_FREQUENT_SENSE_COUNT = 3;

export function formatPercentage(ratio: number): `${number}%` {
  return `${Math.round(100 * ratio)}%`;
}

function formatRange({ low, high }: CanonRange): string {
  return high === 0 ? 'none' : `${Math.round(low)} to ${Math.round(high)}`;
}

function formatList(items: string[], conjunction: string): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

function formatFrequency(count: number): string {
  return ['nowhere', 'once', 'twice'][count] ?? `${count} times`;
}

export function describeSense(usage: AtmosphereMetrics['senses'][number]): string {
  const { sense, count, perThousandWords, canonRange } = usage;
  return `${formatCount(count, 'word')} of ${sense}, or ${Math.round(perThousandWords)} in a thousand. Most classic passages have ${formatRange(canonRange)}.`;
}

export function describeAtmosphere({ senses }: AtmosphereMetrics): string {
  const absentSenses = senses.filter(({ count }) => count === 0).map(({ sense }) => sense);
  const frequentSenses = senses
    .filter(({ count }) => count >= MIN_FREQUENT_SENSE_COUNT)
    .filter(({ perThousandWords, canonRange }) => perThousandWords > canonRange.high)
    .map(({ sense }) => sense);
  const coverage =
    absentSenses.length === 0
      ? 'All five senses are named.'
      : `No words of ${formatList(absentSenses, 'or')} were found.`;
  if (frequentSenses.length === 0) return coverage;
  return `${coverage} For its length, the passage has more ${formatList(frequentSenses, 'and')} than most classics.`;
}

export function describeVoice({ speechShare, canonRange }: VoiceMetrics): string {
  const share =
    speechShare === 0
      ? 'Nobody speaks.'
      : `${formatPercentage(speechShare)} of the words are spoken.`;
  return `${share} The classics give ${formatPercentage(canonRange.low)} to ${formatPercentage(canonRange.high)} of a passage to speech.`;
}

export function describeTension({
  fearPositions,
  paceChanges,
  canonRange,
}: TensionMetrics): string {
  const pace =
    paceChanges.length === 0 ? 'holds steady' : `changes ${formatFrequency(paceChanges.length)}`;
  return `Fear is named ${formatFrequency(fearPositions.length)} and the pace ${pace}. The classics name fear ${formatRange(canonRange)} times in a thousand words.`;
}

export function describeTimeline({ fearPositions, paceChanges }: TensionMetrics): string {
  const events = [
    ...fearPositions.map((position) => ({ position, name: 'fear named' })),
    ...paceChanges.map(({ position, direction }) => ({ position, name: direction })),
  ]
    .sort((left, right) => left.position - right.position)
    .map(({ position, name }) => `${name} at ${formatPercentage(position)}`);
  return `From start to end: ${events.join(', ') || 'no named fear and no change of pace'}.`;
}

export function describeRhythm({ sentences, meanWordCount, canonRange }: RhythmMetrics): string {
  const wordCounts = sentences.map(({ wordCount }) => wordCount);
  const spread =
    new Set(wordCounts).size > 1
      ? `Sentences run from ${Math.min(...wordCounts)} to ${formatCount(Math.max(...wordCounts), 'word')}.`
      : `Every sentence has ${formatCount(Math.round(meanWordCount), 'word')}.`;
  return `${spread} The classics average ${formatRange(canonRange)}.`;
}
