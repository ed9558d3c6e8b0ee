import { MAX_HIT_NAME_LENGTH, MAX_HITS, orderedHits, type Cue, type Hit } from '../time/cue/cue';
import { formatTimecode, frameCount, timecodeAt } from '../time/timecode';
import { accept, refuse, type Parsed } from './parsed';
import { tidyName } from './tidy';
import { parseTimecode } from './timecode';

export interface TypedHit {
  timecode: string;
  name: string;
}

/** Gives the count of frames from the cue's start. */
export function parseHitFrames(text: string, { rateId, start }: Cue): Parsed<number> {
  const count = parseTimecode(text, rateId);
  if (!count.ok) return count;
  const frames = count.value - frameCount(start, rateId);
  if (frames >= 0 && frames <= frameCount('01:00:00:00', rateId)) return accept(frames);

  const where = frames < 0 ? 'before' : 'over an hour after';
  return refuse(`This hit is ${where} the cue’s start, ${formatTimecode(start, rateId)}.`);
}

export function parseHit(typed: TypedHit, cue: Cue): Parsed<Hit> {
  const { rateId, start } = cue;
  const frames = parseHitFrames(typed.timecode, cue);
  if (!frames.ok) return frames;

  const name = tidyName(typed.name);
  if (name.length > MAX_HIT_NAME_LENGTH) {
    return refuse(`A name has up to ${MAX_HIT_NAME_LENGTH} characters. This has ${name.length}.`);
  }
  return accept({ timecode: timecodeAt(frameCount(start, rateId) + frames.value, rateId), name });
}

/** Both lists as one, unless that is more than a cue holds. */
export function withHits(hits: Hit[], added: Hit[]): Parsed<Hit[]> {
  const all = orderedHits([...hits, ...added]);
  return all.length > MAX_HITS
    ? refuse(`A cue has up to ${MAX_HITS} hits. This would make ${all.length}.`)
    : accept(all);
}
