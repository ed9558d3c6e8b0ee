/** ♩ = 120 in 4/4 on Wood, unless changed. */
export function setupWith(changes = {}) {
  return {
    bpm: 120,
    beatUnit: 'quarter',
    meterGroups: [4],
    denominator: 4,
    accents: [],
    subdivision: 1,
    soundSetId: 'wood',
    countInBars: 0,
    ramp: null,
    ...changes,
  };
}

const SILENT_GAP_FRAMES = 64;

/** The frames at which sound follows a stretch of silence. */
export function onsetsIn(samples) {
  const onsets = [];
  let lastSounding = -Infinity;
  for (let frame = 0; frame < samples.length; frame += 1) {
    if (samples[frame] === 0) continue;
    if (frame - lastSounding > SILENT_GAP_FRAMES) onsets.push(frame);
    lastSounding = frame;
  }
  return onsets;
}

export function peakOf(samples) {
  const { abs, max } = Math;
  return samples.reduce((peak, sample) => max(peak, abs(sample)), 0);
}
