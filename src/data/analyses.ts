import { z } from 'zod';
import { nameSchema } from './recordName';
import { recordsSlot } from './slot';

export const FFT_SIZE = 4096;
export const HOP_SIZE = 512;

const analysisSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  sourceType: z.enum(['file', 'mic']),
  /** The untouched copy, relative to the app's audio folder, which iOS moves on each update. */
  audioUri: z.string().min(1),
  /** Of the samples that are analyzed, which can be lower than the file's own. */
  sampleRate: z.int().positive(),
  durationMs: z.number().positive(),
  fftSize: z.literal(FFT_SIZE),
  hopSize: z.literal(HOP_SIZE),
  createdAt: z.iso.datetime(),
});

export type Analysis = z.infer<typeof analysisSchema>;

/** The newest comes first. */
export const savedAnalyses = recordsSlot('analyses', analysisSchema);
