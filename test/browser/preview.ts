import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { chromium } from 'playwright-core';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const FIRST_BUNDLE_MS = 300_000;

function findChromium(): string {
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = folders.flatMap((folder) =>
    BROWSER_NAMES.map((name) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!found) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH.');
  return found;
}

async function freePort(): Promise<number> {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

const answers = (url: string) =>
  fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );

/** Starts the dev entry on a free port, and a phone-sized Chromium page to load it in. */
export async function startPreview(expoFlags: string[] = []) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  page.setDefaultNavigationTimeout(FIRST_BUNDLE_MS);

  const port = String(await freePort());
  const url = `http://localhost:${port}`;
  const server = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--dev-client',
      '--localhost',
      '--port',
      port,
      ...expoFlags,
    ],
    {
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  async function stop() {
    server.kill();
    await browser.close();
  }

  // If the server has quit, its error is on the terminal and loading the page fails at once.
  while (server.exitCode === null && !(await answers(`${url}/status`))) await sleep(250);
  return { page, url, stop };
}
