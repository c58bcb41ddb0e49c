import { execSync } from 'node:child_process';

import type { ContentPack } from '@/services/api/types';

export const PACK_COMMAND =
  'cargo run --quiet --locked --manifest-path server/Cargo.toml --bin irongall-pack --';

/** The complete pack, premium bodies included, built from content/. */
export function buildPack(): ContentPack {
  const json = execSync(`${PACK_COMMAND} build content`, { encoding: 'utf8', maxBuffer: Infinity });
  return JSON.parse(json) as ContentPack;
}
