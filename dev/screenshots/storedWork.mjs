import { randomUUID } from 'node:crypto';

const DAY_MS = 86_400_000;

/** A module's saved work as `openApp` takes it, from a list of `{ name, values, daysOld }`. */
export function storedWork(moduleId, items) {
  const data = items.map(({ name, values, daysOld }) => {
    const date = new Date(Date.now() - daysOld * DAY_MS).toISOString();
    return { id: randomUUID(), name, values, createdAt: date, updatedAt: date };
  });
  return { [`sesqui.${moduleId}-presets`]: JSON.stringify({ version: 2, data }) };
}

export const THOUSAND_PRESETS = storedWork(
  'metronome',
  Array.from({ length: 1000 }, (_, index) => ({
    name: `Etude ${index + 1}`,
    values: { bpm: 40 + (index % 200) },
    daysOld: index,
  })),
);
