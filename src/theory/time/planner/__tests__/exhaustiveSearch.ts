// A reference for the planner that shares none of its code: every path, in big integers.

const times = ([a, b], [c, d]) => [a * c, b * d];
const compare = ([a, b], [c, d]) => Math.sign(Number(a * d - c * b));
const gap = ([a, b], [c, d]) => [a * d > c * b ? a * d - c * b : c * b - a * d, b * d];
const gcd = (a, b) => (b === 0n ? a : gcd(b, a % b));
const text = ([a, b]) => `${a / gcd(a, b)}/${b / gcd(a, b)}`;
const big = ([a, b]) => [BigInt(a), BigInt(b)];
const sum = (values) => values.reduce((total, value) => total + value, 0);

const TUPLET_SPANS = { 3: 2, 5: 4, 7: 4, 9: 8, 11: 8, 13: 8 };
const DISTANCES_FROM_QUARTER = { 1: 2, 2: 1, 4: 0, 8: 1, 16: 2 };

function beats({ division, dotted, tuplet }) {
  const scale = tuplet ? [TUPLET_SPANS[tuplet], tuplet] : dotted ? [3, 2] : [1, 1];
  return times(big([4, division]), big(scale));
}

function moveOf({ row, column }) {
  return {
    ratio: times(beats(row), beats(column).reverse()),
    cost: sum([row, column].map((note) => note.tuplet ?? (note.dotted ? 2 : 1))),
    distance: sum([row, column].map((note) => DISTANCES_FROM_QUARTER[note.division])),
  };
}

function simplestMoves(maxTuplet) {
  const tuplets = [3, 5, 7, 9, 11, 13].filter((tuplet) => tuplet <= maxTuplet);
  const notes = [
    ...[1, 2, 4, 8, 16].map((division) => ({ division })),
    ...[2, 4, 8].map((division) => ({ division, dotted: true })),
    ...[2, 4, 8].flatMap((division) => tuplets.map((tuplet) => ({ division, tuplet }))),
  ];
  const simplestLast = notes
    .flatMap((row) => notes.map((column) => moveOf({ row, column })))
    .sort((a, b) => b.cost - a.cost || b.distance - a.distance);
  return [...new Map(simplestLast.map((move) => [text(move.ratio), move])).values()];
}

function score({ start, target }, moves) {
  const ratios = moves.map((move) => move.ratio);
  const final = ratios.reduce(times, big(start));
  return {
    final,
    deviation: gap(final, big(target)),
    steps: moves.length,
    change: ratios.map(([a, b]) => (a > b ? [a, b] : [b, a])).reduce(times),
    cost: sum(moves.map((move) => move.cost)),
    distance: sum(moves.map((move) => move.distance)),
  };
}

const compareScores = (a, b) =>
  compare(a.deviation, b.deviation) ||
  a.steps - b.steps ||
  compare(a.change, b.change) ||
  a.cost - b.cost ||
  a.distance - b.distance;

const rank = ({ deviation, steps, change, cost, distance }) => ({
  deviation: text(deviation),
  steps,
  change: text(change),
  cost,
  distance,
});

/** Everything that a path is sorted by, worked out from its pivots alone. */
export function rankOf(problem, path) {
  const moves = path.steps.map((step) => moveOf(step.pivot));
  return rank(score(problem, moves));
}

/** The ranks of the paths that a plan should list. Tempos and tolerance are [numerator, denominator]. */
export function exhaustiveRanks(problem) {
  const { start, target, vias, tolerance, maxSteps, maxTuplet } = problem;
  const allMoves = simplestMoves(maxTuplet).filter(({ ratio }) => text(ratio) !== '1/1');
  const isClose = (distance) => compare(distance, big(tolerance)) <= 0;
  const bestByEnding = new Map();

  function record(found) {
    const ending = `${text(found.final)} in ${found.steps}`;
    const rival = bestByEnding.get(ending);
    if (!rival || compareScores(found, rival) < 0) bestByEnding.set(ending, found);
  }

  /** `tempos` are those since the last stop. A path may come back to that stop only to stop again. */
  function walk(tempos, moves, visited) {
    if (moves.length > 0 && visited === vias.length) record(score(problem, moves));
    if (moves.length + Math.max(1, vias.length - visited) > maxSteps) return;
    for (const move of allMoves) {
      const tempo = times(tempos.at(-1), move.ratio);
      if (compare(tempo, [20n, 1n]) < 0 || compare(tempo, [400n, 1n]) > 0) continue;
      const repeated = tempos.findIndex((earlier) => compare(earlier, tempo) === 0);
      if (repeated > 0) continue;

      const stops = isClose(gap(tempo, big(vias[visited] ?? target)));
      if (stops && visited < vias.length) walk([tempo], [...moves, move], visited + 1);
      else if (repeated === -1) walk([...tempos, tempo], [...moves, move], visited);
      else if (stops) record(score(problem, [...moves, move]));
    }
  }
  walk([big(start)], [], 0);

  const scores = [...bestByEnding.values()].sort(compareScores);
  const matched = scores.length > 0 && isClose(scores[0].deviation);
  const listed = new Map();
  for (const found of scores) {
    const key = matched ? found.steps : text(found.final);
    if (!listed.has(key)) listed.set(key, rank(found));
    if (!matched && listed.size === 5) break;
  }
  return [...listed.values()];
}
