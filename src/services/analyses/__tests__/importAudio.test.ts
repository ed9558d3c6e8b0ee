import { savedAnalyses } from '@/src/data/analyses';
import { audioFormat } from '@/src/dsp/files/audioFormat';
import { wavFile } from '@/src/dsp/files/writeWav';
import {
  aacBox,
  FLAC_HEADER,
  M4A_HEADER,
  m4aHeader,
  MP3_HEADER,
  VORBIS_PAGES,
  wavBytes,
} from '@/test/audioBytes';
import { createFakeAudioFiles } from '@/test/audioFiles.fake';
import { tone } from '@/test/signals';
import { createFakeStorage } from '@/test/storage.fake';
import { createStore } from '../../storage/store';
import { openAnalysisAudio, playablePath } from '../analysisFolder';
import { importAudio } from '../importAudio';
import { pickedFile } from '../sources';

const NOTE = tone(220, { sampleRate: 32_000, length: 160_000 }, { partials: [1] });
const NOTE_WAV = wavFile(NOTE, 32_000);
const NOTHING = { records: [], paths: [] };

/** Imports one picked file. `left` is what is then in the store and on the disk. */
async function importFile(
  name,
  bytes,
  { encoded, capacityBytes, cancelIf, storage = createFakeStorage() } = {},
) {
  const services = { audioFiles: createFakeAudioFiles(capacityBytes), store: createStore(storage) };
  const { audioFiles, store } = services;
  await store.load();
  audioFiles.offer(name, bytes, encoded);

  const control = new AbortController();
  const percents = [];
  const result = await importAudio(services, pickedFile(services), {
    signal: control.signal,
    onProgress({ percent }) {
      percents.push(percent);
      if (cancelIf?.(percent)) setTimeout(() => control.abort());
    },
  });
  const left = { records: store.get(savedAnalyses), paths: [...audioFiles.contents.keys()] };
  return { result, percents, left, audioFiles };
}

function lasting(durationSeconds) {
  return { durationSeconds, decode: jest.fn((sampleRate) => ({ sampleRate, channels: [NOTE] })) };
}

describe('a readable file', () => {
  it('is saved with its own rate and length', async () => {
    const { left } = await importFile('Cello.wav', NOTE_WAV);
    expect(left.records).toMatchObject([
      { sourceType: 'file', sampleRate: 32_000, durationMs: 5000, fftSize: 4096, hopSize: 512 },
    ]);
  });

  it('has every sample in its place, across the chunks that it was written in', async () => {
    const { result, audioFiles } = await importFile('Cello.mp3', MP3_HEADER, {
      encoded: lasting(5),
    });
    const [samples] = openAnalysisAudio(audioFiles, result.value).samples.read(0, NOTE.length);
    expect(samples.findIndex((sample, frame) => sample !== NOTE[frame])).toBe(-1);
  });

  it('reports progress that rises to the whole', async () => {
    const { percents } = await importFile('Cello.wav', NOTE_WAV);
    expect(percents).toEqual([null, 40, 81, 100]);
  });

  it('is stored only once if it is uncompressed', async () => {
    const { result } = await importFile('Cello.wav', NOTE_WAV, {
      capacityBytes: 1.05 * NOTE_WAV.length,
    });
    expect(result.ok).toBe(true);
  });

  it('is played from a WAV file if it came as Ogg', async () => {
    const { result, audioFiles } = await importFile('Cello.ogg', VORBIS_PAGES, {
      encoded: lasting(0),
    });
    expect(audioFormat(audioFiles.open(playablePath(result.value))).extension).toBe('wav');
  });

  it('is kept under the extension of what it holds, whatever it was called', async () => {
    const { result } = await importFile('Memo.WAV', M4A_HEADER, { encoded: lasting(5) });
    expect(result.value.audioUri).toBe(`${result.value.id}/original.m4a`);
  });

  it.each([
    ['Виолончель 100% #2.WAV', 'Виолончель 100% #2'],
    ['Op. 10 no. 3', 'Op. 10 no. 3'],
    ['E\u0301tude.aiff', 'Étude'],
    ['.wav', 'Untitled'],
    [`${'🎻'.repeat(50)}.wav`, `${'🎻'.repeat(39)}…`],
  ])('called %s is named %s', async (fileName, name) => {
    expect((await importFile(fileName, wavBytes([0, 0]))).result.value.name).toBe(name);
  });

  it.each([
    ['a short MP3 at its own rate', MP3_HEADER, 180, 44_100],
    ['a quarter of an hour of stereo at 33 kHz', MP3_HEADER, 900, 33_000],
    ['half an hour of stereo, with its padding, at 16 kHz', MP3_HEADER, 1800.05, 16_000],
    ['half an hour of mono at 33 kHz', M4A_HEADER, 1800, 33_000],
    ['five minutes of 5.1 at 33 kHz', m4aHeader(aacBox([0x11, 0xb0])), 300, 33_000],
    ['Vorbis, whose length the decoder gives as 0', VORBIS_PAGES, 0, 32_000],
    ['a 96 kHz file at 48 kHz', FLAC_HEADER, 10, 48_000],
  ])('decodes %s', async (_, header, seconds, sampleRate) => {
    const { result } = await importFile('Take', header, { encoded: lasting(seconds) });
    expect(result.value.sampleRate).toBe(sampleRate);
  });
});

describe('no record and no file is left', () => {
  it.each([
    ['an empty file', new Uint8Array()],
    ['an unsupported file', new TextEncoder().encode('MThd and some more')],
    ['a WAV file with no samples', wavBytes([])],
    ['a file that the decoder fails on', MP3_HEADER],
  ])('by %s', async (_, bytes) => {
    const { result, left } = await importFile('Take.mp3', bytes);
    expect(result.message).toBe(
      "Can't read this audio file. It is damaged, or not a WAV, AIFF, FLAC, MP3, M4A, AAC, Ogg, Opus or uncompressed CAF file.",
    );
    expect(left).toEqual(NOTHING);
  });

  it('by a file over 30 minutes, which is never decoded', async () => {
    const encoded = lasting(1872);
    const { result, left } = await importFile('Symphony.mp3', MP3_HEADER, { encoded });
    expect(result.message).toBe('This file lasts 31:12. The limit is 30 minutes.');
    expect(encoded.decode).not.toHaveBeenCalled();
    expect(left).toEqual(NOTHING);
  });

  it.each([
    ['for the copy', 0.5],
    ['for its peaks', 1.001],
    ['for the last few bytes', 1.01],
  ])('when the disk has no room %s', async (_, copies) => {
    const capacityBytes = copies * NOTE_WAV.length;
    const { result, left } = await importFile('Cello.wav', NOTE_WAV, { capacityBytes });
    expect(result.message).toMatch(/isn’t enough storage/);
    expect(left).toEqual(NOTHING);
  });

  it('when the record cannot be saved', async () => {
    const storage = { ...createFakeStorage(), setItem: () => Promise.reject(new Error('Failed')) };
    const { result, left } = await importFile('Cello.wav', NOTE_WAV, { storage });
    expect(result.message).toBe('Couldn’t save this analysis. Try again.');
    expect(left).toEqual(NOTHING);
  });

  it('when it is canceled while the samples are written', async () => {
    const outcome = await importFile('Cello.wav', NOTE_WAV, { cancelIf: (percent) => percent > 0 });
    expect(outcome).toMatchObject({ result: null, left: NOTHING });
  });

  it('when it is canceled while the decoder is still working', async () => {
    const encoded = { durationSeconds: 1200, decode: () => new Promise(() => {}) };
    const outcome = await importFile('Long.mp3', MP3_HEADER, { encoded, cancelIf: () => true });
    expect(outcome).toMatchObject({ result: null, left: NOTHING });
  });
});
