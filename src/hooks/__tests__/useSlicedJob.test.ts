import { act, renderHook } from '@testing-library/react-native';
import { useSlicedJob } from '../useSlicedJob';

const LONGER_THAN_A_SLICE_MS = 20;

beforeEach(() => jest.useFakeTimers());

/** Each value takes a slice of its own, and the last is the final result. */
function* slowJob(...values) {
  for (const value of values.slice(0, -1)) {
    jest.setSystemTime(Date.now() + LONGER_THAN_A_SLICE_MS);
    yield value;
  }
  return values.at(-1);
}

function run(jobs) {
  const renders = [];
  const hook = renderHook(
    (key) => {
      const progress = useSlicedJob(key, () => jobs[key]);
      renders.push({ key, ...progress });
      return progress;
    },
    { initialProps: 'first' },
  );
  return { ...hook, renders };
}

function nextSlice() {
  act(() => jest.runOnlyPendingTimers());
}

it('finishes a short job without waiting for a timer', () => {
  const { result } = run({ first: slowJob('final') });

  expect(result.current).toEqual({ result: 'final', stale: false });
});

it('keeps a long job’s best result so far through its pauses', () => {
  const { result } = run({ first: slowJob('rough', undefined, 'final') });
  nextSlice();

  expect(result.current).toEqual({ result: 'rough', stale: false });
});

it('ends on a long job’s final result', () => {
  const { result } = run({ first: slowJob('rough', 'final') });
  nextSlice();

  expect(result.current).toEqual({ result: 'final', stale: false });
});

it('marks the old result as stale from the very first render with a new key', () => {
  const { rerender, renders } = run({ first: slowJob('old'), second: slowJob('new') });
  rerender('second');

  expect(renders.find(({ key }) => key === 'second')).toMatchObject({ result: 'old', stale: true });
});

it('drops a job when the key changes', () => {
  const { result, rerender } = run({ first: slowJob('rough', 'late'), second: slowJob('new') });
  rerender('second');
  nextSlice();

  expect(result.current).toEqual({ result: 'new', stale: false });
});

it('does no more work once its screen has gone', () => {
  const job = slowJob('rough', 'never asked for', 'final');
  run({ first: job }).unmount();
  nextSlice();

  expect(job.next().value).toBe('never asked for');
});
