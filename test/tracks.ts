import { parseClickTrack } from '@/src/theory/parse/clickTrack';
import { acceptedValue } from '@/src/theory/parse/parsed';
import { chosenPattern } from '@/src/theory/time/track/clicks';
import type { ClickTrack } from '@/src/theory/time/track/clickTrack';
import { trackRun, type RunPlan, type TrackRun } from '@/src/theory/time/track/run';
import { timeClickTrack } from '@/src/theory/time/track/timing';

export function trackOf(text: string): ClickTrack {
  return acceptedValue(parseClickTrack(text));
}

/** With a click on every pulse, unless the plan says otherwise. */
export function runOf(text: string, plan: Partial<RunPlan> = {}): TrackRun {
  return trackRun(timeClickTrack(trackOf(text)), { clicksOf: chosenPattern('pulses'), ...plan });
}
