import { audioFormat } from '@/src/dsp/files/audioFormat';
import { readMoment } from '@/src/dsp/spectrum/moment';
import { createPainter, gridFor } from '@/src/dsp/spectrum/picture';
import { floatWavBytes, littleEndian, MP3_HEADER, wavStart } from '@/test/audioBytes';
import { createFakeAudioFiles } from '@/test/audioFiles.fake';
import { columnAt, lastPicture } from '@/test/pictures';
import { join, mix, tone } from '@/test/signals';
import { openAnalysisAudio, writeAnalysisAudio } from '../analysisFolder';
import { readAudio } from '../readAudio';

const ANALYSIS = { id: 'cello', audioUri: 'cello/original' };
const SPAN = { sampleRate: 48_000, length: 24_000 };

/** Partials at 440, 880 and 1,320 Hz, each 10 dB under the last. */
function noteAt(db) {
  return tone(440, SPAN, { partials: [1, 10 ** -0.5, 0.1], amplitude: 10 ** (db / 20) });
}

async function storeAndOpen(bytes, decodedChannels?) {
  const files = createFakeAudioFiles();
  const decode = () => ({ sampleRate: 48_000, channels: decodedChannels });
  files.offer('Cello', bytes, decodedChannels && { durationSeconds: 0.5, decode });
  await files.pick(ANALYSIS.audioUri);
  const audio = await readAudio(
    files,
    ANALYSIS.audioUri,
    audioFormat(files.open(ANALYSIS.audioUri)),
  );
  Array.from(writeAnalysisAudio(files, ANALYSIS.id, audio.value));
  return openAnalysisAudio(files, ANALYSIS);
}

function momentIn({ samples }) {
  return readMoment(samples, 250, { a4Hz: 440, spelling: 'sharps', accidentals: 'semitone' });
}

function partialsIn(audio) {
  return momentIn(audio).partials.map(
    ({ hz, magnitudeDb }) => `${hz.toFixed(0)} Hz, ${magnitudeDb.toFixed(0)} dB`,
  );
}

function partialsFrom(db) {
  return [`440 Hz, ${db} dB`, `880 Hz, ${db - 10} dB`, `1320 Hz, ${db - 20} dB`];
}

describe.each([
  ['a float WAV file', (channels) => storeAndOpen(floatWavBytes(channels, 48_000))],
  ['a decoded file', (channels) => storeAndOpen(MP3_HEADER, channels)],
])('%s', (_, open) => {
  const left = noteAt(-12);

  it.each([
    ['inverted', left.map((sample) => -sample)],
    ['1.1 ms late', join(new Float32Array(54), left.subarray(0, -54))],
  ])('keeps every partial with one channel %s', async (_, right) => {
    expect(partialsIn(await open([left, right]))).toEqual(partialsFrom(-12));
  });

  it.each([12, -85])('has just its true partials at %i dBFS', async (db) => {
    expect(partialsIn(await open([noteAt(db)]))).toEqual(partialsFrom(db));
  });

  it('keeps a very quiet passage beside a very loud one', async () => {
    expect(partialsIn(await open([join(noteAt(-85), noteAt(12))]))).toEqual(partialsFrom(-85));
  });

  it('numbers a very quiet stiff string that only its right channel has', async () => {
    const right = tone(440, SPAN, { inharmonicity: 0.001, amplitude: 10 ** (-85 / 20) });
    const audio = await open([new Float32Array(SPAN.length), right]);
    expect(momentIn(audio).fundamental.harmonics).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });
});

describe('a WAV file at a high rate', () => {
  it.each([88_200, 96_000, 192_000])(
    'keeps 19 kHz and loses 30 kHz, from %i Hz',
    async (sampleRate) => {
      const sine = (hz) =>
        tone(hz, { sampleRate, length: sampleRate / 2 }, { partials: [1], amplitude: 0.1 });
      const audio = await storeAndOpen(
        floatWavBytes([mix(sine(19_000), sine(30_000))], sampleRate),
      );
      expect(partialsIn(audio)).toEqual(['19000 Hz, -20 dB']);
    },
  );

  it('is read at 48 kHz even if it is half an hour of stereo', async () => {
    const dataBytes = 1800 * 96_000 * 4;
    const start = Uint8Array.from(wavStart(dataBytes, { sampleRate: 96_000, channelCount: 2 }));
    const file = {
      size: start.length + dataBytes,
      read: (offset, length) => start.slice(offset, offset + length),
    };
    const { value } = await readAudio({ open: () => file }, 'long.wav', audioFormat(file));
    expect(value.samples).toMatchObject({ sampleRate: 48_000, frameCount: 1800 * 48_000 });
  });
});

describe('a folder of format version 1', () => {
  // Half a second of 2 kHz at half of full scale, as mono 16-bit samples at 8 kHz.
  const HEADER =
    '52494646641f000057415645666d74201000000001000100401f0000803e00000200100064617461401f0000';
  const CYCLE = [0, 0x4000, 0, -0x4000].flatMap((sample) => littleEndian(sample, 2));
  const files = createFakeAudioFiles();
  files.append('cello/original', MP3_HEADER);
  files.append('cello/samples.wav', Buffer.from(HEADER, 'hex'));
  files.append('cello/samples.wav', Uint8Array.from(Array(1000).fill(CYCLE).flat()));
  files.append('cello/overview.f32', Buffer.from('0000003f'.repeat(1000), 'hex'));
  const audio = openAnalysisAudio(files, ANALYSIS);

  it('gives its partials', () => {
    expect(partialsIn(audio)).toEqual(['2000 Hz, -6 dB']);
  });

  it('gives its overview and color scale', () => {
    expect([...audio.overview]).toEqual(Array(1000).fill(0.5));
    expect(audio.rangeDb).toEqual({ min: -72, max: -6 });
  });

  it('gives its picture', () => {
    const picture = lastPicture(createPainter(audio)(gridFor({ min: 0, max: 500 }, 4, 8000)));
    const rowOf2Kilohertz = Math.floor(120 * Math.log2(2000 / 20));
    expect(columnAt(picture, 250)[rowOf2Kilohertz]).toBe(255);
  });
});
