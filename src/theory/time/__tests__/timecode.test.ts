import { frameCount, framesToMs, RATE_IDS, timecodeAt } from '../timecode';

/** Counts through eleven minutes frame by frame, and keeps the frames around each turn of a second. */
function countedFrames(rateId) {
  const perSecond = Math.round(parseFloat(rateId));
  const skipped = { '29.97-drop': 2, '59.94-drop': 4 }[rateId] ?? 0;
  const frames = [];
  let count = 0;
  for (let second = 0; second < 11 * 60; second += 1) {
    const first = second % 60 === 0 && second % 600 !== 0 ? skipped : 0;
    for (let frame = first; frame < perSecond; frame += 1, count += 1) {
      if (frame > skipped && frame < perSecond - 1) continue;
      const parts = [0, Math.floor(second / 60), second % 60, frame];
      frames.push({ count, label: parts.map((part) => String(part).padStart(2, '0')).join(':') });
    }
  }
  return frames;
}

it.each(RATE_IDS)('agrees both ways with a frame-by-frame count at %s', (rateId) => {
  const wrong = countedFrames(rateId).filter(
    ({ label, count }) =>
      frameCount(label, rateId) !== count || timecodeAt(count, rateId) !== label,
  );
  expect(wrong).toEqual([]);
});

it.each([
  ['23.976', 86_400, 3603.6],
  ['25', 90_000, 3600],
  ['29.97', 108_000, 3603.6],
  ['29.97-drop', 107_892, 3599.9964],
  ['48', 172_800, 3600],
  ['59.94', 216_000, 3603.6],
  ['59.94-drop', 215_784, 3599.9964],
])('at %s an hour of timecode is %d frames and %d real seconds', (rateId, frames, seconds) => {
  expect(frameCount('01:00:00:00', rateId)).toBe(frames);
  expect(framesToMs(frames, rateId) / 1000).toBeCloseTo(seconds, 9);
});

it.each([
  ['29.97-drop', 2_589_407, '23:59:59:29'],
  ['29.97-drop', 2_589_408, '00:00:00:00'],
  ['23.976', 2_073_601, '00:00:00:01'],
  ['25', -1, '23:59:59:24'],
])('goes round at midnight: at %s frame %d is %s', (rateId, count, timecode) => {
  expect(timecodeAt(count, rateId)).toBe(timecode);
});
