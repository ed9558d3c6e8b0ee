import type { MetronomeValues } from '@/src/data/metronomeSetup';
import { timedTrack, wholeTrackPlan } from '@/src/data/trackSetup';
import { fileName } from '@/src/services/sharing/fileName';
import type { SharedFile } from '@/src/services/sharing/sharing';
import { runToMidi } from '@/src/theory/time/midi/runToMidi';
import { trackRun, type TrackRun } from '@/src/theory/time/track/run';

/** A file at a practice speed says so, so that nobody takes it for the written tempo. */
export function fileTitle({ speed }: MetronomeValues): string {
  return speed === 100 ? 'Click track' : `Click track at ${speed} percent`;
}

/** What both kinds of file hold. */
export function fileRun(values: MetronomeValues): TrackRun {
  return trackRun(timedTrack(values.track), wholeTrackPlan(values));
}

export function trackMidiFile(values: MetronomeValues): SharedFile {
  const title = fileTitle(values);
  return { name: fileName(title, 'mid'), bytes: runToMidi(title, fileRun(values)) };
}
