import type { TunerMotion } from '@/src/hooks/tuner/useTunerMotion';

const POINTS_PER_SECOND_PER_CENT = 6;
/** Any faster, and the finest stripes would seem to run backward. */
const TOP_SPEED = 300;

/** In points a second, to the right when sharp. */
export function strobeSpeed({ cents, inTune, live }: TunerMotion): number {
  'worklet';
  if (inTune || !live) return 0;
  return Math.sign(cents) * Math.min(TOP_SPEED, Math.abs(cents) * POINTS_PER_SECOND_PER_CENT);
}
