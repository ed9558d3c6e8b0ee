import type { MetronomeSetup } from '@/src/data/metronomeSetup';
import type { SharedFile } from '@/src/services/sharing/sharing';
import { metronomeMidi, metronomeTitle } from '@/src/theory/time/metronomeMidi';

export function metronomeMidiFile(setup: MetronomeSetup): SharedFile {
  return { name: `${metronomeTitle(setup)}.mid`, bytes: metronomeMidi(setup) };
}
