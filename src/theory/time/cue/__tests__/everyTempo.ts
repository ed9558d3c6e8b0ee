const compare = (a, b) => Number(a > b) - Number(a < b);
const size = (count) => (count < 0n ? -count : count);

function framesPerSecond(rateId) {
  const whole = BigInt(Math.round(parseFloat(rateId)));
  return rateId.includes('.') ? [whole * 1000n, 1001n] : [whole, 1n];
}

/** Times are exact: whole numbers of `1 / perFrame` frames. Grids are in 24ths of a beat. */
function scored(query, hundredths, shift) {
  const [frames, seconds] = framesPerSecond(query.rateId);
  const perFrame = BigInt(hundredths) * seconds * 24n;
  const perLine = 6000n * frames * BigInt(Math.round(query.gridBeats * 24));
  const times = query.hitFrames.map((hit) => BigInt(hit - shift) * perFrame);
  const lines = times.map((time) => (time < 0n ? 0n : (2n * time + perLine) / (2n * perLine)));
  const errors = times.map((time, index) => time - lines[index] * perLine);
  const tenthsAllowed = BigInt(Math.round(10 * query.toleranceFrames));
  return {
    lines: lines.join(),
    squares: errors.reduce((total, error) => total + error * error, 0n),
    perSquare: perFrame * perFrame,
    bpm: hundredths / 100,
    startShiftFrames: shift,
    caught: errors.filter((error) => 10n * size(error) <= tenthsAllowed * perFrame).length,
    errorsFrames: errors.map((error) => Number(error) / Number(perFrame)),
  };
}

/** What `findTempos` must give, from sorting every candidate in exact arithmetic. */
export function rankEveryTempo(query) {
  const { minBpm, maxBpm, startPlayFrames } = query;
  const all = [];
  for (let tempo = Math.round(100 * minBpm); tempo <= Math.round(100 * maxBpm); tempo += 1) {
    for (let start = 0; start <= 2 * startPlayFrames; start += 1) {
      all.push(scored(query, tempo, start - startPlayFrames));
    }
  }
  all.sort(
    (a, b) =>
      b.caught - a.caught ||
      compare(a.squares * b.perSquare, b.squares * a.perSquare) ||
      Math.abs(a.startShiftFrames) - Math.abs(b.startShiftFrames) ||
      a.bpm - b.bpm ||
      a.startShiftFrames - b.startShiftFrames,
  );

  const answers = new Map();
  for (const { lines, bpm, startShiftFrames, caught, errorsFrames } of all) {
    if (!answers.has(lines)) answers.set(lines, { bpm, startShiftFrames, caught, errorsFrames });
  }
  return [...answers.values()].slice(0, 10);
}
