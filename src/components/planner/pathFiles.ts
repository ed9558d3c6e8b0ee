import { fileName } from '@/src/services/sharing/fileName';
import type { SharedFile } from '@/src/services/sharing/sharing';
import type { Score } from '@/src/theory/musicxml/score';
import { trackScore } from '@/src/theory/musicxml/trackScore';
import { modulationMidi } from '@/src/theory/time/modulationMidi';
import { modulationTrack } from '@/src/theory/time/modulationTrack';
import type { Path, PlanQuery } from '@/src/theory/time/planner/plan';
import { formatBpm } from '@/src/theory/time/tempo';
import { timeClickTrack } from '@/src/theory/time/track/timing';

function titleOf({ startBpm }: PlanQuery, { finalBpm }: Path): string {
  return `Modulation ${formatBpm(startBpm)} to ${formatBpm(finalBpm)}`;
}

export function pathMidiFile(query: PlanQuery, path: Path): SharedFile {
  const title = titleOf(query, path);
  return { name: fileName(title, 'mid'), bytes: modulationMidi(title, path.steps) };
}

export function pathScore(query: PlanQuery, path: Path): Score {
  return trackScore(titleOf(query, path), timeClickTrack(modulationTrack(path.steps)));
}
