import { intervalFromVersion1 } from './intervalFromVersion1';
import { presetsFromVersion1 } from './presetsFromVersion1';

/** Converts the data of each key whose shape changed from one version to the next. */
type Migration = Record<string, (data: unknown) => unknown>;

/** The first leads from format version 1 to 2, and so on. None may throw, whatever it is given. */
const MIGRATIONS: Migration[] = [
  { 'metronome-presets': presetsFromVersion1, interval: intervalFromVersion1 },
];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Brings what an earlier release stored under `key` into today's shape. */
export function migrate(key: string, data: unknown, version: number): unknown {
  return MIGRATIONS.slice(version - 1).reduce(
    (older, migration) => (key in migration ? migration[key](older) : older),
    data,
  );
}
