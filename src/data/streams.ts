import { formatCount } from '@/src/theory/format';
import type { Range } from '@/src/theory/range';
import { isHeard } from '@/src/theory/time/polyrhythm';
import { SOUND_SETS, type SoundSetId } from './soundSets';

/** One voice of a polyrhythm: evenly spaced pulses over the cycle. */
export interface Stream {
  pulses: number;
  muted: boolean;
  solo: boolean;
  timbreId: SoundSetId;
}

export const STREAM_COUNT_RANGE: Range = { min: 2, max: 6 };
export const STREAM_PULSE_RANGE: Range = { min: 1, max: 32 };

/** As many as there can be streams, so that one is always free. */
const SUGGESTED_PULSES = [3, 4, 5, 6, 7, 2];

export function pulsesOf(streams: Stream[]): number[] {
  return streams.map(({ pulses }) => pulses);
}

/** With one more stream, whose timbre and count no other has. */
export function addStream(streams: Stream[]): Stream[] {
  const [pulses] = SUGGESTED_PULSES.filter((count) => !pulsesOf(streams).includes(count));
  const [timbre] = SOUND_SETS.filter(({ id }) => streams.every(({ timbreId }) => timbreId !== id));
  return [...streams, { pulses, muted: false, solo: false, timbreId: timbre.id }];
}

/** One stream for each count. Those that were there keep their timbre, mute and solo. */
export function withPulses(streams: Stream[], counts: number[]): Stream[] {
  if (streams.length < counts.length) return withPulses(addStream(streams), counts);
  return counts.map((pulses, index) => ({ ...streams[index], pulses }));
}

export function withStream(streams: Stream[], index: number, change: Partial<Stream>): Stream[] {
  return streams.map((stream, at) => (at === index ? { ...stream, ...change } : stream));
}

export function timbreName({ timbreId }: Stream): string {
  return SOUND_SETS.find(({ id }) => id === timbreId)?.name ?? timbreId;
}

/** @example 'Rim (silent)' */
export function describeTimbre(stream: Stream, streams: Stream[]): string {
  return timbreName(stream) + (isHeard(stream, streams) ? '' : ' (silent)');
}

/** @example 'Stream 3: 6 pulses on Rim (silent)' */
export function describeStream(streams: Stream[], index: number): string {
  const stream = streams[index];
  const sound = describeTimbre(stream, streams);
  return `Stream ${index + 1}: ${formatCount(stream.pulses, 'pulse')} on ${sound}`;
}
