import { execSync } from 'node:child_process';

import type { ContentPack } from '@/services/api/types';

import { PACK_COMMAND } from './cargo-commands';

/** The complete pack, premium bodies included, built from content/. */
export function buildPack(): ContentPack {
  const json = execSync(`${PACK_COMMAND} build content`, { encoding: 'utf8', maxBuffer: Infinity });
  return JSON.parse(json) as ContentPack;
}
