import { execFileSync } from 'node:child_process';

/** The executable named by CHROMIUM_PATH, or else `chromium` on PATH. */
export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}
