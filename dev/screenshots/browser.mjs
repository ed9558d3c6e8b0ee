import { execSync, spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { chromium } from 'playwright-core';

const PORT = 8099;
/** A cold bundle takes minutes on a small machine. */
const BUNDLE_TIMEOUT_MS = 600_000;
/** Without a GPU, an animated screen can keep a small machine busy for this long. */
const STEP_TIMEOUT_MS = 120_000;

/** Starts `npm run dev`, which ends with this process, and resolves to its address. */
export async function startDevServer(...flags) {
  const server = spawn('npm', ['run', 'dev', '--', '--port', String(PORT), ...flags], {
    env: {
      ...process.env,
      CI: 'true',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
  });
  server.unref();
  process.on('exit', () => server.exitCode === null && process.kill(-server.pid));
  process.on('SIGINT', () => process.exit(1));

  const url = `http://localhost:${PORT}`;
  while (!(await fetch(`${url}/status`).catch(() => null))) {
    if (server.exitCode !== null) throw new Error('The dev server did not start.');
    await sleep(500);
  }
  return url;
}

export function launchChromium(...flags) {
  const executablePath = process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim();
  // Skia draws with WebGL, which needs the software renderer where there is no GPU.
  return chromium.launch({ executablePath, args: ['--enable-unsafe-swiftshader', ...flags] });
}

/**
 * Opens the app as an `Install` of `dev/install.ts`, with no saved data but the keys in `stored`.
 * `errors` collects whatever goes wrong in it.
 */
export async function openApp(browser, url, viewport, install = 'unlocked', stored = {}) {
  const page = await browser.newPage({
    viewport,
    permissions: ['clipboard-read', 'clipboard-write', 'microphone'],
  });
  await page.addInitScript(
    (sesquiInstall) => Object.assign(globalThis, { sesquiInstall }),
    install,
  );
  await page.addInitScript((items) => Object.assign(localStorage, items), stored);
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await page.goto(url, { timeout: BUNDLE_TIMEOUT_MS });
  await page
    .getByRole('button')
    .first()
    .waitFor()
    .catch(() => errors.push('The app did not start.'));
  return { page, errors };
}
