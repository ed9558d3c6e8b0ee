import { modulationBars, modulationClicks, type ModulationStep } from './modulationBars';
import { noteName } from './noteValue';
import { tempoMapFile, type TempoMapBar } from './tempoMap';

const ROLES = { downbeat: 'strong', beat: 'off', pivot: 'subdivision' } as const;

/** The bars that are heard, as a MIDI file with a marker at each change of tempo. */
export function modulationMidi(
  asciiTitle: string,
  steps: readonly ModulationStep[],
): Uint8Array<ArrayBuffer> {
  const bars = modulationBars(steps).map((bar, index, all): TempoMapBar => {
    const startsTempo = index > 0 && bar.tempoIndex > all[index - 1].tempoIndex;
    return {
      quarterBpm: bar.bpm.valueOf(),
      numerator: bar.beats,
      denominator: 4,
      clicks: modulationClicks(bar).map(({ position, voice }) => ({
        position: position.valueOf(),
        role: ROLES[voice],
      })),
      marker: startsTempo ? markerText(steps[bar.tempoIndex - 1]) : undefined,
    };
  });
  return tempoMapFile(asciiTitle, bars);
}

/** In words, since MIDI text has no note symbols. */
function markerText({ pivot }: ModulationStep): string {
  return `Old ${noteName(pivot.column)} = new ${noteName(pivot.row)}`;
}
