import { cueSearch } from '@/src/data/cueSetup';
import { durationInputs } from '@/src/data/modules/duration';
import { findTempos } from '@/src/theory/time/cue/findTempos';
import { fitCue } from '@/src/theory/time/cue/fit';

/** Unless `values` differ, it is at 24 frames a second and ♩ = 120, so a beat is 12 frames. */
export function bestFit(namesByTimecode, values = {}) {
  const { cue, query } = cueSearch({
    ...durationInputs.initial,
    frameRate: '24',
    bpmRange: { min: 120, max: 120 },
    hits: Object.entries(namesByTimecode).map(([timecode, name]) => ({ timecode, name })),
    ...values,
  }).value;
  return fitCue(cue, query, findTempos(query)[0]);
}
