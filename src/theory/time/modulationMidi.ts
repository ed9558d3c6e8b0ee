import { runToMidi } from './midi/runToMidi';
import { modulationRun, type ModulationStep } from './modulationTrack';

/** The bars that are heard, with a marker at each change of tempo. */
export function modulationMidi(
  title: string,
  steps: readonly ModulationStep[],
): Uint8Array<ArrayBuffer> {
  return runToMidi(title, modulationRun(steps));
}
