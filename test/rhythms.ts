export const note = (division) => ({ division });
export const dotted = (division) => ({ division, dotted: true });
export const rest = (division) => ({ division, rest: true });
export const notes = (count, division) => Array.from({ length: count }, () => note(division));

/** With a note in every slot, unless given its items. */
export function tuplet(n, m, division, items = notes(n, division)) {
  return { n, m, division, items };
}

export const FIVE_INSIDE_THREE = tuplet(3, 2, 4, [note(4), tuplet(5, 4, 16), note(4)]);

/** Triplets of quarters, each in the last two slots of the one before. */
export function nestedTriplets(levels) {
  return levels === 1 ? tuplet(3, 2, 4) : tuplet(3, 2, 4, [note(4), nestedTriplets(levels - 1)]);
}

/** A rhythm in one line. A dot follows a dotted value, and r a rest: '3:2(4. 8r 4)'. */
export function written(item) {
  if (item.items) return `${item.n}:${item.m}(${item.items.map(written).join(' ')})`;
  return `${item.division}${item.dotted ? '.' : ''}${item.rest ? 'r' : ''}`;
}
