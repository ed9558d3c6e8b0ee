/**
 * Where each attack stands along the composite strip, followed by where the cycle ends. Gaps are to
 * scale, except that none is narrower than `minGap`. The others shrink to make up for that, and the
 * strip outgrows `width` only when every gap is at the minimum.
 *
 * @example spreadAttacks([0, 0.01, 0.5], 109, 10) // [0, 10, 59, 109]
 */
export function spreadAttacks(phases: number[], width: number, minGap: number): number[] {
  const gaps = phases.map((phase, index) => (phases[index + 1] ?? 1) - phase);

  let freeWidth = width;
  let freePhase = 1;
  let scale = 0;
  for (const gap of [...gaps].sort((a, b) => a - b)) {
    scale = freeWidth / freePhase;
    if (gap * scale >= minGap) break;
    freeWidth -= minGap;
    freePhase -= gap;
  }

  const offsets = [0];
  gaps.forEach((gap, index) => offsets.push(offsets[index] + Math.max(minGap, gap * scale)));
  return offsets;
}
