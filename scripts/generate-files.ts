/** Regenerates every derived file. With --check, fails if any is stale. */
import { execSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { SOURCE_ZOOMS } from '@/features/map/utils/tile-format';

import { OPENAPI_COMMAND, PACK_COMMAND } from './cargo-commands';

/** Each command prints its file. The API types follow the OpenAPI document that they read. */
const COMMAND_BY_PATH: Record<string, string> = {
  'server/openapi.json': OPENAPI_COMMAND,
  'src/services/api/openapi.generated.ts': 'openapi-typescript server/openapi.json',
  'assets/content/free-pack.json': `${PACK_COMMAND} build content --tier free`,
  ...Object.fromEntries(
    SOURCE_ZOOMS.map((zoom) => [
      `assets/map/zoom-${zoom}.json`,
      `tsx scripts/print-map-tiles.ts ${zoom}`,
    ]),
  ),
};

for (const [path, command] of Object.entries(COMMAND_BY_PATH)) {
  const output = execSync(command, { maxBuffer: Infinity });
  if (!process.argv.includes('--check')) {
    writeFileSync(path, output);
  } else if (!output.equals(readFileSync(path))) {
    console.error(`${path} is stale. Run "npm run generate".`);
    process.exitCode = 1;
  }
}
