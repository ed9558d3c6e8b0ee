import { buildSync } from 'esbuild';
import { Buffer } from 'node:buffer';
import { press } from '../actions.mjs';

const SAMPLE_RATE = 44_100;
/** Hz and seconds. */
const PHRASE = [
  [146.83, 1.1],
  [174.61, 0.7],
  [196, 0.7],
  [220, 1.8],
  [261.63, 0.7],
  [164.81, 1],
];

/** Node cannot import TypeScript by itself. */
function importCompiled(path) {
  const [{ text }] = buildSync({
    entryPoints: [path],
    bundle: true,
    format: 'esm',
    write: false,
  }).outputFiles;
  return import(`data:text/javascript,${encodeURIComponent(text)}`);
}

const { join, tone } = await importCompiled('test/signals.ts');
const { wavFile } = await importCompiled('src/dsp/files/writeWav.ts');

function bowedNote([hz, seconds]) {
  const length = Math.round(seconds * SAMPLE_RATE);
  const partials = Array.from({ length: 40 }, (_, index) => (index + 1) ** -1.3);
  const shape = { partials, amplitude: 0.4, vibrato: { hz: 5.5, cents: 9 } };
  const swell = (frame) => Math.min(1, frame / 3000, (length - frame) / 6000) ** 2;
  return tone(hz, { sampleRate: SAMPLE_RATE, length }, shape).map(
    (sample, frame) => sample * swell(frame),
  );
}

function pluckedNote(hz) {
  const partials = Array.from({ length: 40 }, (_, index) => 1 / (index + 1));
  const decaysDbPerSecond = partials.map((_, index) => 3 + index / 2);
  const span = { sampleRate: SAMPLE_RATE, length: 3 * SAMPLE_RATE };
  return tone(hz, span, { partials, decaysDbPerSecond, inharmonicity: 0.0004 });
}

function importPhrase(page, name, sampleRate = SAMPLE_RATE) {
  return importAndTap(page, name, wavFile(PHRASE.map(bowedNote).reduce(join), sampleRate));
}

async function importAndTap(page, name, file) {
  const buffer = Buffer.from(file);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Import')]);
  await chooser.setFiles({ name, mimeType: 'audio/wav', buffer });
  await page.getByRole('img', { name: 'Spectrogram from' }).click();
  await page.waitForTimeout(1500);
}

export const scenes = [
  {
    name: 'spectrogram',
    path: '/spectrogram',
    act: (page) => importPhrase(page, 'Cello phrase.wav'),
  },
  {
    name: 'spectrogram-chord',
    path: '/spectrogram',
    async act(page) {
      await importPhrase(page, 'Cello phrase.wav');
      const partials = page.getByRole('button', { name: / dB/ });
      for (const index of [0, 2, 4]) await partials.nth(index).click();
      await page.getByLabel(/^Chord:/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'spectrogram-stretched',
    path: '/spectrogram',
    act: (page) => importAndTap(page, 'Bass E1.wav', wavFile(pluckedNote(41.2), SAMPLE_RATE)),
  },
  { name: 'spectrogram-empty', path: '/spectrogram' },
  {
    name: 'spectrogram-zoomed',
    path: '/spectrogram',
    async act(page) {
      await importPhrase(page, 'Виолончель, вторая часть, дубль номер семнадцать.WAV', 22_050);
      await press(page, 'Zoom in');
      await page.waitForTimeout(1500);
    },
  },
  {
    name: 'spectrogram-saved',
    path: '/spectrogram?analysis=example&cursorMs=1000',
    async act(page) {
      await page.getByRole('img', { name: 'Spectrogram from' }).waitFor();
      await press(page, 'Saved');
    },
  },
];
