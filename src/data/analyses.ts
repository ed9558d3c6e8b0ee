import { z } from 'zod';
import { FFT_SIZE, HOP_SIZE } from './analysisWindow';
import { fittedName, nameSchema, parseName } from './recordName';
import { recordsSlot } from './slot';

export const IMPORT_FORMATS = 'WAV, AIFF, FLAC, MP3, M4A, AAC, Ogg, Opus or uncompressed CAF';
export const MAX_IMPORT_MINUTES = 30;
export const MAX_RECORDING_MINUTES = 10;

/** The help sheet's sound. Its id is fixed, so that loading it twice saves it once. */
export const EXAMPLE = {
  id: '5e59c1a0-0220-4440-8660-088011001320',
  name: 'Sawtooth, 220 Hz',
  hz: 220,
  sampleRate: 44_100,
  seconds: 2,
};

const analysisSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  sourceType: z.enum(['file', 'mic']),
  /** The untouched copy, relative to the app's audio folder, which iOS moves on each update. */
  audioUri: z.string().min(1),
  /** The rate that is analyzed, which can be lower than the file's own. */
  sampleRate: z.int().positive(),
  durationMs: z.number().positive(),
  fftSize: z.literal(FFT_SIZE),
  hopSize: z.literal(HOP_SIZE),
  createdAt: z.iso.datetime(),
});

export type Analysis = z.infer<typeof analysisSchema>;

/** The newest comes first. */
export const savedAnalyses = recordsSlot('analyses', analysisSchema);

/** @example nameFromFile('Cello phrase.WAV') // 'Cello phrase' */
export function nameFromFile(fileName: string): string {
  const name = parseName(fittedName(fileName.replace(/\.[a-z]\w{1,3}$/i, '').trim()));
  return name.ok ? name.value : 'Untitled';
}

/** @example nextNumberedName('Recording', []) // 'Recording 1' */
export function nextNumberedName(word: 'Recording' | 'Sound', analyses: Analysis[]): string {
  const numbered = new RegExp(`^${word} (\\d{1,6})$`);
  const numbers = analyses.map(({ name }) => Number(numbered.exec(name)?.[1] ?? 0));
  return `${word} ${Math.max(0, ...numbers) + 1}`;
}
