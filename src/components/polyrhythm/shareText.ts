import { formatPulses } from '@/src/data/fields/streamFields';
import { describeStream, pulsesOf, type Stream } from '@/src/data/streams';
import {
  compositePattern,
  describeComposite,
  describeCycle,
  describeSpacing,
  describeTimedAttack,
} from '@/src/theory/time/polyrhythm';
import { formatBpm } from '@/src/theory/time/tempo';

export function polyrhythmText(baseBpm: number, streams: Stream[]): string {
  const pulses = pulsesOf(streams);
  const composite = compositePattern(pulses);
  return [
    `Polyrhythm ${formatPulses(streams)} at ${formatBpm(baseBpm)} BPM`,
    describeCycle(baseBpm, pulses),
    ...streams.map(
      (_, index) => `${describeStream(streams, index)}, ${describeSpacing(baseBpm, pulses, index)}`,
    ),
    '',
    describeComposite(composite),
    ...composite.attacks.map((attack) => describeTimedAttack(attack, baseBpm, pulses)),
  ].join('\n');
}
