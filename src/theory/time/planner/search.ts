// There are too many paths to list. So the search first picks the tempos to stop on, and only then
// the steps between them.
//
// It counts in doublings, which turns multiplying into adding: × 2 is a rise of 1, and × 3/2 a rise
// of 0.585. A tempo's height is its rise from the start. A via is an intermediate tempo.
//
// Take four steps from 48 to 125, via 64:
//
// 1. moves   lists the ratios that one step can make.
// 2. reach   makes tables of what a few of them can do together.
// 3. stops   looks up the exact tempos near the via, and from each of those the ones near the
//            target. So 64 after one step is a stop, and 125 after four is another.
// 4. route   walks to the stop that is closest to the target, by steps that leave it in reach. From
//            64, × 5/4 leaves × 25/16, which the last two steps can make. × 3/2 leaves × 125/96,
//            which they can't, so it is never tried. The path is 48 → 64 → 80 → 100 → 125.
import { inRange } from '../../range';
import type { Sliced } from '../../sliced';
import { allMoves } from './moves';
import { pathOf, type Path, type PlanQuery } from './plan';
import { createReach } from './reach';
import { createRouteFinder, type RouteFinder } from './route';
import { heightsNear, nextStops, stopsAfterVias, type Stop } from './stops';

interface Wanted {
  stepCount: number;
  /** A tie for the last place can add one more. */
  pathCount: number;
  /** The target is a via too, so it can't share its step with the via before it. */
  targetIsVia?: boolean;
}

/** In BPM. A long path can end on countless tempos, so the search looks near the target first. */
const RADII = [0.01, 0.1, 1, 10, Infinity];

/** The best path of exactly so many steps to each of the tempos that are closest to the target. */
export function* closestPaths(query: PlanQuery, wanted: Wanted): Sliced<Path[]> {
  const { stepCount, pathCount, targetIsVia } = wanted;
  const moves = allMoves(query.maxTuplet);
  const reach = yield* createReach(moves, stepCount);
  const origins = yield* stopsAfterVias(reach, query, targetIsVia ? stepCount - 1 : stepCount);
  const everyTempo = heightsNear(query, query.startBpm, Infinity);
  const findRoute = createRouteFinder(moves, reach, everyTempo);

  let paths: Path[] = [];
  for (const radius of RADII) {
    const heights = heightsNear(query, query.targetBpm, radius);
    const ends = yield* nextStops(reach, origins, stepCount, heights);
    paths = yield* pathsToClosest(query, ends, pathCount, findRoute);
    if (paths.length >= pathCount) break;
  }
  return paths;
}

function* pathsToClosest(
  query: PlanQuery,
  ends: Stop[],
  pathCount: number,
  findRoute: RouteFinder,
): Sliced<Path[]> {
  const { startBpm, targetBpm, tolerance } = query;
  const distance = ({ height }: Stop): number => Math.abs(startBpm * 2 ** height - targetBpm);
  const isWithin = ({ height }: Stop, radius: number): boolean =>
    inRange(height, heightsNear(query, targetBpm, radius));

  const paths: Path[] = [];
  for (const end of ends.sort((a, b) => distance(a) - distance(b))) {
    const lastPlace: Path | undefined = paths[pathCount - 1];
    if (lastPlace && !isWithin(end, lastPlace.deviation)) break;
    const route = yield* findRoute(isWithin(end, tolerance) ? end : withoutRoundTrips(end));
    if (route) paths.push(pathOf(query, route));
  }
  return paths;
}

/** Leaving the start or the last via only to come back is no use, unless that is on target. */
function withoutRoundTrips(end: Stop): Stop {
  const isRoundTrip = (origin: Stop): boolean =>
    origin.height === end.height && origin.stepCount < end.stepCount;
  return { ...end, origins: end.origins.filter((origin) => !isRoundTrip(origin)) };
}
