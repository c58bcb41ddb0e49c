import { z } from 'zod';

import type { ContentPack, DailyResponse } from '../types';

const id = z.string();
const year = z.int();
const premium = z.boolean();
const scene = z.enum(['sea', 'moor', 'fog', 'forest', 'house', 'mountain', 'river']);
const gutenbergId = z.int().optional();
const sources = z.array(z.string()).optional();
/** A field that the server omits from a locked item. */
const lockableText = z.string().optional();

const prompt = z.object({ id, date: z.iso.date(), text: z.string(), scene });
const event = z.object({ id, monthDay: z.string(), year, text: z.string() });
const compassOption = z.object({
  id,
  kind: z.enum(['mood', 'form', 'constraint']),
  label: z.string(),
});

const newsItem = z.object({
  id,
  source: z.string(),
  headline: z.string(),
  url: z.string().regex(/^https?:\/\//),
  publishedAt: z.iso.datetime({ offset: true }),
});

const line = z.object({
  id,
  kind: z.enum(['opening', 'closing']),
  work: z.string(),
  author: z.string(),
  year,
  premium,
  essayId: id.optional(),
  text: lockableText,
  dissection: lockableText,
});

const book = z.object({
  id,
  title: z.string(),
  author: z.string(),
  authorSurname: z.string(),
  year,
  premium,
  gutenbergId,
  note: lockableText,
});

const essay = z.object({
  id,
  topic: z.string(),
  title: z.string(),
  subtitle: z.string(),
  scene,
  premium,
  body: lockableText,
});

const folkloreEntry = z.object({
  id,
  name: z.string(),
  subtitle: z.string(),
  region: z.enum(['ireland', 'scotland', 'japan', 'slavic', 'west_africa', 'other']),
  tradition: z.string(),
  otherSpellings: z.array(z.string()),
  scene,
  premium,
  body: lockableText,
  history: lockableText,
  sources,
});

const location = z.object({
  id,
  name: z.string(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
  scene,
  folkloreIds: z.array(id),
  premium,
  story: lockableText,
  sources,
});

const recommendation = z.object({
  id,
  title: z.string(),
  creator: z.string(),
  year,
  kind: z.enum(['book', 'story', 'film', 'music', 'painting']),
  premium,
  reason: lockableText,
});

const club = z.object({
  id,
  bookTitle: z.string(),
  author: z.string(),
  year,
  bookId: id,
  gutenbergId,
  premium,
  sectionCount: z.int(),
  sections: z
    .array(
      z.object({ title: z.string(), introduction: z.string(), questions: z.array(z.string()) }),
    )
    .optional(),
});

export const contentPackSchema = z.object({
  version: z.int(),
  tier: z.enum(['free', 'premium']),
  prompts: z.array(prompt),
  compass: z.array(compassOption),
  lines: z.array(line),
  books: z.array(book),
  essays: z.array(essay),
  folklore: z.array(folkloreEntry),
  locations: z.array(location),
  recommendations: z.array(recommendation),
  news: z.array(newsItem),
  events: z.array(event),
  bookClub: z.array(club),
}) satisfies z.ZodType<ContentPack>;

export const dailyResponseSchema = z.object({
  prompt: prompt.optional(),
  events: z.array(event),
  news: z.array(newsItem),
}) satisfies z.ZodType<DailyResponse>;
