import { tunerInputs } from '@/src/data/modules/tuner';
import { tunerSetup } from '@/src/data/tunerState';
import { createPitchListener, type Heard } from '@/src/services/audio/pitchListener';
import type { TunerReading } from '@/src/theory/pitch/tunerReading';
import { mix, rms } from './signals';

export const CHROMATIC = tunerSetup(tunerInputs.initial, 'sharps');
const ATTACK_SECONDS = 0.5;
const SETTLED_CENTS = 5;

/** What the Tuner reports of a sound, once the attack is over. */
export function listenTo(samples: Float32Array, sampleRate: number, setup = CHROMATIC): Heard[] {
  const listener = createPitchListener({ isToneSounding: () => false }, setup);
  const reports: Heard[] = [];
  listener.subscribe((heard) => reports.push(heard));
  listener.hear(samples, sampleRate);
  return reports.filter(({ seconds }) => seconds >= ATTACK_SECONDS);
}

function centsOff({ reading, live }: Heard, hz: number): number {
  return reading && live ? Math.abs(1200 * Math.log2(reading.hz / hz)) : Infinity;
}

/** No reading counts as infinitely far off. */
export function worstCentsOff(reports: Heard[], hz: number): number {
  return reports.map((heard) => centsOff(heard, hz)).reduce((worst, next) => Math.max(worst, next));
}

/** How long after `fromSeconds` the reading comes within 5 cents of `hz` for good. */
export function settlingMs(reports: Heard[], hz: number, fromSeconds: number): number {
  const lastMiss = reports.findLastIndex((heard) => centsOff(heard, hz) > SETTLED_CENTS);
  return 1000 * ((reports.at(lastMiss + 1)?.seconds ?? Infinity) - fromSeconds);
}

/** How often the words that `say` gives for the reading change. */
export function flipsPerSecond(reports: Heard[], say: (reading: TunerReading) => string): number {
  const words = reports.flatMap(({ reading }) => (reading ? [say(reading)] : []));
  const flips = words.slice(1).filter((word, index) => word !== words[index]);
  return flips.length / (reports[reports.length - 1].seconds - reports[0].seconds);
}

/** `louder` with `softer` sounding `db` below it, for as long as both last. */
export function over(louder: Float32Array, softer: Float32Array, db: number): Float32Array {
  const [top, under] = balance(louder, softer, db);
  return mix(top, under);
}

/** The two cut to one length, with the second scaled to lie `db` below the first. */
export function balance(louder: Float32Array, softer: Float32Array, db: number): Float32Array[] {
  const [top, under] = [louder.subarray(0, softer.length), softer.subarray(0, louder.length)];
  const gain = (rms(top) / rms(under)) * 10 ** (-db / 20);
  return [top, under.map((sample) => sample * gain)];
}

/** When a `slide` reaches its new pitch. */
export const ARRIVAL_SECONDS = 1;

/** A note that slides by `cents` over `seconds`, and then holds for half a second. */
export function slide(
  hz: number,
  sampleRate: number,
  { cents, seconds }: { cents: number; seconds: number },
): Float32Array {
  let phase = 0;
  return new Float32Array((ARRIVAL_SECONDS + 0.5) * sampleRate).map((_, index) => {
    const toGo = Math.min(1, Math.max(0, (ARRIVAL_SECONDS - index / sampleRate) / seconds));
    phase += (2 * Math.PI * hz * 2 ** ((cents * (1 - toGo)) / 1200)) / sampleRate;
    return (Math.sin(phase) + Math.sin(2 * phase) / 2 + Math.sin(3 * phase) / 3) / 4;
  });
}
