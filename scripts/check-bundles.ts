/** Exports the iOS and Android release bundles, and fails if either is too large or leaks anything. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildPack } from './build-pack';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 9_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e)\//;
const DEVELOPMENT_CREDENTIAL_PREFIX = 'irongall-development';
/** React Native ships no Hermes compiler for Linux on Arm. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

function readExportedFile(relativePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

function listBodies(): { isPremium: boolean; text: string }[] {
  const pack = buildPack();
  return [
    ...pack.lines.map((line) => [line, line.dissection] as const),
    ...pack.books.map((book) => [book, book.note] as const),
    ...[...pack.essays, ...pack.folklore].map((item) => [item, item.body] as const),
    ...pack.locations.map((location) => [location, location.story] as const),
    ...pack.recommendations.map((item) => [item, item.reason] as const),
    ...pack.bookClub.map((club) => [club, club.sections?.[0]?.introduction] as const),
  ].map(([item, text = '']) => ({ isPremium: item.premium, text }));
}

/** Searches for the longest run of `text` that no encoding escapes, as ASCII and as UTF-16. */
function containsText(bundle: Buffer, text: string): boolean {
  const [longestRun = ''] = text
    .split(/[^\w ,.;:-]/)
    .sort((left, right) => right.length - left.length);
  return bundle.includes(longestRun) || bundle.includes(Buffer.from(longestRun, 'utf16le'));
}

execSync(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}` +
    (CAN_COMPILE_BYTECODE ? '' : ' --no-bytecode'),
  { stdio: 'inherit', env: { EXPO_PUBLIC_API_URL: 'https://api.invalid', ...process.env } },
);

const bodies = listBodies();
const { fileMetadata } = JSON.parse(readExportedFile('metadata.json').toString()) as {
  fileMetadata: Record<string, { bundle: string }>;
};

for (const [platform, { bundle: bundlePath }] of Object.entries(fileMetadata)) {
  const bundle = readExportedFile(bundlePath);
  const { sources } = JSON.parse(readExportedFile(`${bundlePath}.map`).toString()) as {
    sources: string[];
  };
  const problems = [
    bundle.length > MAX_BUNDLE_BYTES && `is larger than ${MAX_BUNDLE_BYTES} bytes`,
    sources.some((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)) &&
      'contains development code',
    bundle.includes(DEVELOPMENT_CREDENTIAL_PREFIX) && 'contains a development credential',
    bodies.some(({ isPremium, text }) => isPremium && containsText(bundle, text)) &&
      'contains a premium body',
    bodies.some(({ isPremium, text }) => !isPremium && !containsText(bundle, text)) &&
      'lacks a free body',
  ].filter(Boolean);

  console.log(`The ${platform} bundle is ${(bundle.length / 1e6).toFixed(2)} MB.`);
  problems.forEach((problem) => console.error(`The ${platform} bundle ${problem}.`));
  if (problems.length > 0) process.exitCode = 1;
}
