import { exactFraction, exactSmallFraction } from '../../exact';
import { integersFrom } from '../../range';
import { runToEnd } from '../../sliced';
import { frameRateOf, type RateId } from '../timecode';

const ANSWER_COUNT = 10;
const STEPS_PER_BPM = 100;
/** Two sums of the same squares can differ in their last digits. */
const TIE_MARGIN = 1 + 1e-12;
const PROGRESS_REPORTS = 20;
/** A trial is one hit at one tempo and start. */
const TRIALS_BETWEEN_PAUSES = 2000;
/** On Hermes, as `npm run bench` measures it. */
const MICROSECONDS = { perCandidate: 0.5, perTrial: 0.13 };

export interface TempoQuery {
  rateId: RateId;
  /** From the cue's start. */
  hitFrames: number[];
  minBpm: number;
  maxBpm: number;
  /** The distance between grid lines, in quarter notes. */
  gridBeats: number;
  toleranceFrames: number;
  /** How far the start may move, either way. */
  startPlayFrames: number;
}

export interface TempoAnswer {
  bpm: number;
  /** A positive shift starts later. */
  startShiftFrames: number;
  /** How many hits are within the tolerance. */
  caught: number;
  /** A positive error is a hit after its grid line. */
  errorsFrames: number[];
}

/** One tempo's grid, in a unit of time so small that a frame and a grid step are both whole. */
interface Grid {
  bpm: number;
  frameUnits: number;
  stepUnits: number;
}

/** One tempo from one start. */
interface Candidate {
  grid: Grid;
  shift: number;
  caught: number;
  squaredErrors: number;
  /** The numbers of its hits' grid lines, added up. */
  lineSum: number;
}

/** The best of the candidates that put each hit on the same grid line. */
interface Finalist extends Candidate {
  lines: string;
}

export function isCaught(errorFrames: number, toleranceFrames: number): boolean {
  return errorFrames <= toleranceFrames && errorFrames >= -toleranceFrames;
}

/** Bar 1 is line 0, and none comes before it. A hit halfway between two lines takes the second. */
function nearestLine(frames: number, { frameUnits, stepUnits }: Grid): number {
  return frames < 0 ? 0 : Math.round((frames * frameUnits) / stepUnits);
}

/** Frames past the nearest line. It rounds only once, so a hit right at the tolerance is caught. */
function errorOf(frames: number, { frameUnits, stepUnits }: Grid): number {
  if (frames < 0) return frames;
  const past = (frames * frameUnits) % stepUnits;
  return (2 * past < stepUnits ? past : past - stepUnits) / frameUnits;
}

/** Null as soon as a hit puts it behind `rival`. */
function tryTempo(
  query: TempoQuery,
  grid: Grid,
  shift: number,
  rival?: Candidate,
): Candidate | null {
  const { hitFrames, toleranceFrames } = query;
  const fewestCaught = rival?.caught ?? 0;
  const mostSquaredErrors = (rival?.squaredErrors ?? Infinity) * TIE_MARGIN;
  let caught = hitFrames.length;
  let squaredErrors = 0;
  let framesToLines = 0;
  for (let index = 0; index < hitFrames.length; index += 1) {
    const frames = hitFrames[index] - shift;
    const error = errorOf(frames, grid);
    squaredErrors += error * error;
    framesToLines += frames - error;
    if (!isCaught(error, toleranceFrames)) caught -= 1;
    if (caught < fewestCaught) return null;
    if (caught === fewestCaught && squaredErrors > mostSquaredErrors) return null;
  }
  return { grid, shift, caught, squaredErrors, lineSum: nearestLine(framesToLines, grid) };
}

/** A tie goes to the start that moves less, then to the slower tempo, then to the earlier start. */
function byRank(a: Candidate, b: Candidate): number {
  const fitAlike =
    a.squaredErrors <= b.squaredErrors * TIE_MARGIN &&
    b.squaredErrors <= a.squaredErrors * TIE_MARGIN;
  return (
    b.caught - a.caught ||
    (fitAlike ? 0 : a.squaredErrors - b.squaredErrors) ||
    Math.abs(a.shift) - Math.abs(b.shift) ||
    a.grid.bpm - b.grid.bpm ||
    a.shift - b.shift
  );
}

function withCandidate(best: Finalist[], candidate: Candidate, hitFrames: number[]): Finalist[] {
  const { grid, shift } = candidate;
  const lines = hitFrames.map((frames) => nearestLine(frames - shift, grid)).join();
  const twin = best.find((each) => each.lines === lines);
  if (twin && byRank(twin, candidate) < 0) return best;
  const others = best.filter((each) => each !== twin);
  return [...others, { ...candidate, lines }].sort(byRank).slice(0, ANSWER_COUNT);
}

/**
 * `findTempos`, pausing often, and now and then yielding the share that is done.
 *
 * From each start it sweeps down from the fastest tempo, whose close grid gives good rivals early.
 * As the tempo falls a hit can only move to an earlier line, so the tempos of one answer are
 * neighbors with the same `lineSum`, and only their leader is ranked.
 */
export function* findTemposInSlices(
  query: TempoQuery,
): Generator<number | undefined, TempoAnswer[]> {
  const { rateId, hitFrames, minBpm, maxBpm, gridBeats, startPlayFrames } = query;
  if (hitFrames.length === 0) return [];

  const rate = frameRateOf(rateId).framesPerSecond;
  const beats = exactSmallFraction(gridBeats);
  const stepUnits = 60 * STEPS_PER_BPM * beats.numerator * rate.numerator;
  const slowest = exactFraction(minBpm).mul(STEPS_PER_BPM).ceil().valueOf();
  const fastest = exactFraction(maxBpm).mul(STEPS_PER_BPM).floor().valueOf();

  const total = candidateCount(query);
  const betweenReports = Math.ceil(total / PROGRESS_REPORTS);
  const betweenPauses = Math.ceil(TRIALS_BETWEEN_PAUSES / hitFrames.length);
  let tried = 0;

  let best: Finalist[] = [];
  for (const shift of integersFrom(-startPlayFrames, startPlayFrames)) {
    let leader: Candidate | null = null;
    for (let tempo = fastest; tempo >= slowest; tempo -= 1) {
      tried += 1;
      if (tried % betweenReports === 0) yield tried / total;
      else if (tried % betweenPauses === 0) yield;

      const frameUnits = tempo * beats.denominator * rate.denominator;
      const grid = { bpm: tempo / STEPS_PER_BPM, frameUnits, stepUnits };
      const candidate = tryTempo(query, grid, shift, best[ANSWER_COUNT - 1]);
      if (!candidate) continue;
      if (leader && leader.lineSum !== candidate.lineSum) {
        best = withCandidate(best, leader, hitFrames);
        leader = null;
      }
      if (!leader || byRank(candidate, leader) < 0) leader = candidate;
    }
    if (leader) best = withCandidate(best, leader, hitFrames);
  }

  return best.map(({ grid, shift, caught }) => ({
    bpm: grid.bpm,
    startShiftFrames: shift,
    caught,
    errorsFrames: hitFrames.map((frames) => errorOf(frames - shift, grid)),
  }));
}

/**
 * The ten best tempos for a cue, of every hundredth of a BPM at every whole-frame start. They rank
 * by the hits that they catch, then by the sum of their squared errors.
 */
export function findTempos(query: TempoQuery): TempoAnswer[] {
  return runToEnd(findTemposInSlices(query));
}

/** Each tempo counts once for each start. */
function candidateCount({ minBpm, maxBpm, startPlayFrames }: TempoQuery): number {
  return (Math.round((maxBpm - minBpm) * STEPS_PER_BPM) + 1) * (2 * startPlayFrames + 1);
}

/** Roughly how long `findTempos` takes. */
export function estimatedSearchMs(query: TempoQuery): number {
  const { perCandidate, perTrial } = MICROSECONDS;
  return (candidateCount(query) * (perCandidate + perTrial * query.hitFrames.length)) / 1000;
}
