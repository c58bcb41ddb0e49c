import { execSync, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PACK_COMMAND, SERVER_COMMAND } from '../../scripts/cargo-commands';
import { expect, getText, launchApp, pressButton, pressTab, test } from '../support/app';
import { createServerEnvironment, SERVER_PORT } from '../support/servers';

const CURATOR_PORT = SERVER_PORT + 2;
const READER_PORT = SERVER_PORT + 3;
const CURATOR_TOKEN = randomUUID();
const servers: ChildProcess[] = [];

async function startServer(port: number) {
  const env = {
    ...process.env,
    ...createServerEnvironment(port, 'irongall_e2e_instances'),
    CURATOR_TOKEN,
  };
  servers.push(spawn(`exec ${SERVER_COMMAND}`, { env, shell: true, stdio: 'ignore' }));
  await expect(() => fetch(`http://127.0.0.1:${port}/health`)).toPass({ timeout: 120_000 });
}

test.afterEach(() => servers.splice(0).forEach((server) => server.kill()));

test('an entry published through one instance appears in an app connected to another', async ({
  page,
}, testInfo) => {
  test.slow();
  await startServer(CURATOR_PORT);
  await startServer(READER_PORT);
  await launchApp(page, { serverPort: READER_PORT });
  await pressTab(page, 'Archive');
  await pressTab(page, 'Folklore');
  await pressButton(page, /^Banshee/);

  const subtitle = `Revision ${randomUUID()}`;
  const contentDirectory = testInfo.outputPath('content');
  const entryPath = path.join(contentDirectory, 'folklore/banshee.md');
  cpSync('content', contentDirectory, { recursive: true });
  writeFileSync(
    entryPath,
    readFileSync(entryPath, 'utf8').replace(/^subtitle:.*/m, `subtitle: ${subtitle}`),
  );
  execSync(`${PACK_COMMAND} publish "${contentDirectory}"`, {
    env: { ...process.env, SERVER_URL: `http://127.0.0.1:${CURATOR_PORT}`, CURATOR_TOKEN },
  });

  await expect(getText(page, subtitle)).toBeVisible();
});

test('a first launch without a connection shows the bundled library', async ({ page }) => {
  await launchApp(page, { scenario: { isOnline: false } });
  await expect(getText(page, /Today.s prompt/)).toBeVisible();
  await pressTab(page, 'Archive');
  await pressTab(page, 'Folklore');
  await expect(getText(page, '25 of 110 open')).toBeVisible();
});
