const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Formats `count` with its noun: "1 word", "1,500 words". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
