export const DURATION_MS = { short: 120, medium: 180, long: 250 } as const;
export const SECTION_DELAY_MS = 40;
