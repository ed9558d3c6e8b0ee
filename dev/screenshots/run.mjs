// Usage: npm run screenshots -- [--only name] [--sizes iphone,ipad-large] [--url running-server]
import { readdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { launchChromium, openApp, startDevServer } from './browser.mjs';

const OUTPUT = 'dist/screenshots';
const SETTLE_MS = 700;

/** In points, less the status bar and home bar that a browser lacks. */
const SIZES = {
  'ipad-landscape': { width: 1180, height: 796 },
  'ipad-portrait': { width: 820, height: 1156 },
  iphone: { width: 390, height: 772 },
  'ipad-large': { width: 1366, height: 1000 },
  narrowest: { width: 320, height: 640 },
};

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    sizes: { type: 'string', default: 'ipad-landscape,ipad-portrait,iphone' },
    url: { type: 'string' },
  },
});

/** Each file in `scenes/` exports a list of `{ name, path, install?, stored?, act?(page) }`. */
async function loadScenes() {
  const files = readdirSync(new URL('scenes', import.meta.url));
  const lists = await Promise.all(files.map((file) => import(`./scenes/${file}`)));
  return lists.flatMap((list) => list.scenes).filter(({ name }) => name.includes(options.only));
}

const url = options.url ?? (await startDevServer());
const browser = await launchChromium();

async function shoot({ name, path, install, stored, act }, size) {
  const { page, errors } = await openApp(browser, url + path, SIZES[size], install, stored);
  await act?.(page).catch((error) => errors.push(error.message));
  await page.waitForTimeout(SETTLE_MS);
  const file = `${OUTPUT}/${name}-${size}.png`;
  await page.screenshot({ path: file });
  await page.close();

  console.log([file, ...errors].join('\n  '));
  if (errors.length > 0) process.exitCode = 1;
}

for (const scene of await loadScenes()) {
  await Promise.all(options.sizes.split(',').map((size) => shoot(scene, size)));
}
await browser.close();
