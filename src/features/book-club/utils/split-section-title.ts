export interface SectionTitleParts {
  chapters?: string;
  name: string;
}

/** Splits "Chapters 5–8: Whitby" at its first colon. A title without one is all `name`. */
export function splitSectionTitle(title: string): SectionTitleParts {
  const [, chapters, name = title] = /^(.+?): (.+)$/.exec(title) ?? [];
  return { chapters, name };
}
