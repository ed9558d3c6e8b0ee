/** Work that pauses now and then, so that its caller can let the screen draw. */
export type Sliced<Result> = Generator<undefined, Result>;

const ITEMS_PER_SLICE = 32;

/** For items too quick to be worth a pause each. */
export function* forEachSliced<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Sliced<void> {
  let count = 0;
  for (const item of items) {
    visit(item);
    count += 1;
    if (count % ITEMS_PER_SLICE === 0) yield;
  }
}

/** Does the work without pausing. */
export function runToEnd<Result>(work: Iterator<unknown, Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}
