import { BPM_RANGE, inRange, integersFrom, type Range } from '../../range';
import { forEachSliced, type Sliced } from '../../sliced';
import { GRAIN } from './moves';
import { pathOf, type Path, type PlanQuery } from './plan';
import { createReach, risesIn, type Reach } from './reach';
import { bestRoute, type Stop } from './route';

const START: Stop = { height: 0, step: 0, origins: [], best: { steps: [], effort: 0 } };
/** How far from the target to look, in BPM. Many steps end very near it, and one step may not. */
const RADII = [0.01, 0.1, 1, 10, BPM_RANGE.max];
/** More than six rises can be off by, and under a billionth of a BPM. */
const SLACK = 32 * GRAIN;

/** The heights of the tempos within `radius` of `bpm`, and within 20 to 400. */
function heightsNear({ startBpm }: PlanQuery, bpm: number, radius: number): Range {
  return {
    min: Math.log2(Math.max(bpm - radius, BPM_RANGE.min) / startBpm) - SLACK,
    max: Math.log2(Math.min(bpm + radius, BPM_RANGE.max) / startBpm) + SLACK,
  };
}

/**
 * The best path of so many steps to each of the `count` tempos closest to the target. Each has
 * visited the intermediate tempos, or vias, by step `viasBy`.
 *
 * There are too many paths to list, so the search first picks the tempos to stop on, and only then
 * the steps between them. It counts in doublings, which turns multiplying into adding: × 2 is a
 * rise of 1, × 3/2 a rise of 0.585, and a tempo's height is its rise from the start.
 * Take three steps from 48 to 125, via 64:
 *
 * 1. List the stops. Tables of what any one, two or three steps can do (`reach.ts`) give the exact
 *    tempos near the via, and from those the ones near the target. So 64 after one step is a stop,
 *    and 125 after three is another.
 * 2. Walk to the closest of them (`route.ts`), taking only steps that leave the stop in reach.
 *    From 64, × 5/4 leaves × 25/16, which two steps can make. × 3/2 leaves × 125/96, which they
 *    can't. A route is dropped as soon as it can't beat the best so far.
 */
export function* closestPaths(
  query: PlanQuery,
  { steps, count, viasBy }: { steps: number; count: number; viasBy: number },
): Sliced<Path[]> {
  const { startBpm, targetBpm, tolerance } = query;
  const within = (radius: number): Range => heightsNear(query, targetBpm, radius);
  const distance = ({ height }: Stop): number => Math.abs(startBpm * 2 ** height - targetBpm);
  const reach = yield* createReach(steps, query.maxTuplet);
  const lastVias = yield* viaStops(reach, query, viasBy);
  let paths: Path[] = [];

  for (const radius of RADII) {
    const ends = yield* stopsAfter(reach, lastVias, steps, within(radius));
    paths = [];
    for (const end of ends.sort((a, b) => distance(a) - distance(b))) {
      if (paths.length >= count && !inRange(end.height, within(paths[count - 1].deviation))) break;
      // A round trip, back to the start or the last via, counts only if that is on target.
      const origins = inRange(end.height, within(tolerance))
        ? end.origins
        : end.origins.filter(({ height, step }) => height !== end.height || step === end.step);
      const route = yield* bestRoute(reach, within(Infinity), { ...end, origins });
      if (route) paths.push(pathOf(query, route));
    }
    if (paths.length >= count) break;
  }
  return paths;
}

/** The stops that visit the last via by `lastStep`, having visited each via before it. */
function* viaStops(reach: Reach, query: PlanQuery, lastStep: number): Sliced<Stop[]> {
  if (query.viaBpms.length === 0) return [START];
  const index = query.viaBpms.length - 1;
  const withoutLastVia = { ...query, viaBpms: query.viaBpms.slice(0, index) };
  const origins = yield* viaStops(reach, withoutLastVia, lastStep - 1);
  const via = { index, heights: heightsNear(query, query.viaBpms[index], query.tolerance) };
  const stops: Stop[] = [];
  for (const step of integersFrom(1, lastStep)) {
    const earlier = origins.filter((origin) => origin.step < step);
    const visits = yield* stopsAfter(reach, earlier, step, via.heights);
    yield* forEachSliced(visits, (stop) => stops.push({ ...stop, via }));
  }
  return stops;
}

/** An origin that has already taken `step` steps stays put: a path may end on its last via. */
function* stopsAfter(reach: Reach, origins: Stop[], step: number, heights: Range): Sliced<Stop[]> {
  const stops = new Map<number, Stop>();
  for (const origin of origins) {
    const range = { min: heights.min - origin.height, max: heights.max - origin.height };
    yield* forEachSliced(yield* risesIn(reach, step - origin.step, range), (rise) => {
      const height = origin.height + rise;
      const stop = stops.get(height) ?? { height, step, origins: [] };
      stop.origins.push(origin);
      stops.set(height, stop);
    });
    yield;
  }
  return [...stops.values()];
}
