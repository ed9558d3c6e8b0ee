import { firstIndexWhere } from '../../bisect';
import type { ConductorEvent, MidiContent } from './readMidiFile';

/** MIDI's own default, ♩ = 120. */
const DEFAULT_QUARTER_SECONDS = 0.5;

/** `quarters` counts from the start of the file. */
export type PlacedEvent = ConductorEvent & { quarters: number };

/** A MIDI file measured in quarter notes, however it counts its ticks. */
export interface MidiTimeline {
  events: PlacedEvent[];
  secondsAt(quarters: number): number;
}

export function midiTimeline({ ticks, events }: MidiContent): MidiTimeline {
  let tempo = { tick: 0, quarters: 0, seconds: 0, quarterSeconds: DEFAULT_QUARTER_SECONDS };
  const tempos = [tempo];

  const placed = events.map((event) => {
    const elapsed = (event.tick - tempo.tick) / ticks.count;
    const elapsedQuarters = ticks.per === 'quarter' ? elapsed : elapsed / tempo.quarterSeconds;
    const quarters = tempo.quarters + elapsedQuarters;
    if (event.type === 'tempo' && event.quarterSeconds > 0) {
      const seconds = tempo.seconds + elapsedQuarters * tempo.quarterSeconds;
      tempo = { tick: event.tick, quarters, seconds, quarterSeconds: event.quarterSeconds };
      tempos.push(tempo);
    }
    return { ...event, quarters };
  });

  return {
    events: placed,
    secondsAt(quarters) {
      const from = tempos[firstIndexWhere(tempos, (each) => each.quarters > quarters) - 1];
      return from.seconds + (quarters - from.quarters) * from.quarterSeconds;
    },
  };
}
