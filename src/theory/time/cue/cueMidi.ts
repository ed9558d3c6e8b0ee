import { formatCount } from '../../format';
import { quartersIn } from '../meter';
import { toMidiText } from '../midi/midiText';
import { runToMidi } from '../midi/runToMidi';
import { TICKS_PER_QUARTER, type EventAtTick } from '../midi/writeMidiFile';
import { formatTimecode, frameRateOf, rateName, timecodeParts, type RateId } from '../timecode';
import { cueRun } from './cueTrack';
import type { CueFit, PlacedHit } from './fit';

/** MIDI has four rates, and calls 29.97 drop 29. The others take the one whose labels fit theirs. */
function midiRate(rateId: RateId): 24 | 25 | 29 | 30 {
  const { labelsPerSecond, skippedLabels } = frameRateOf(rateId);
  if (skippedLabels > 0) return 29;
  return ([24, 25] as const).find((rate) => labelsPerSecond % rate === 0) ?? 30;
}

function smpteOffset({ start, rateId }: CueFit): EventAtTick {
  const [hour, min, sec, frames] = timecodeParts(start);
  const midiFrames = frameRateOf(rateId).labelsPerSecond > 30 ? frames / 2 : frames;
  return {
    type: 'smpteOffset',
    tick: 0,
    frameRate: midiRate(rateId),
    hour,
    min,
    sec,
    frame: Math.floor(midiFrames),
    subFrame: 100 * (midiFrames % 1),
  };
}

/** A file has no time before bar 1, so a hit that the start has moved past says where it was. */
function marker({ title, place, errorFrames }: PlacedHit, barTicks: number): EventAtTick {
  const text = place < 0 ? `${title} (${formatCount(-errorFrames, 'frame')} earlier)` : title;
  return {
    type: 'marker',
    tick: Math.max(0, Math.round(place * barTicks)),
    text: toMidiText(text),
  };
}

/** The cue's tempo, meter, start and click, with a marker at each hit's true time. */
export function cueMidi(title: string, fit: CueFit): Uint8Array<ArrayBuffer> {
  const { start, rateId, meter, hits } = fit;
  const barTicks = quartersIn(meter) * TICKS_PER_QUARTER;
  const trueStart = `Bar 1 at ${formatTimecode(start, rateId)}, frame rate ${rateName(rateId)}`;
  return runToMidi(title, cueRun(fit), [
    smpteOffset(fit),
    { type: 'text', tick: 0, text: trueStart },
    ...hits.map((hit) => marker(hit, barTicks)),
  ]);
}
