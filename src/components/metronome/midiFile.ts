import type { MetronomeSetup } from '@/src/data/metronomeSetup';
import { fileName } from '@/src/services/sharing/fileName';
import type { SharedFile } from '@/src/services/sharing/sharing';
import { metronomeMidi, metronomeTitle } from '@/src/theory/time/metronomeMidi';

export function metronomeMidiFile(setup: MetronomeSetup): SharedFile {
  return { name: fileName(metronomeTitle(setup), 'mid'), bytes: metronomeMidi(setup) };
}
