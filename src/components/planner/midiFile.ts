import type { SharedFile } from '@/src/services/sharing/sharing';
import { modulationMidi } from '@/src/theory/time/modulationMidi';
import type { Path, PlanQuery } from '@/src/theory/time/planner/plan';
import { formatBpm } from '@/src/theory/time/tempo';

export function pathMidiFile({ startBpm }: PlanQuery, { steps, finalBpm }: Path): SharedFile {
  const title = `Modulation ${formatBpm(startBpm)} to ${formatBpm(finalBpm)}`;
  return { name: `${title}.mid`, bytes: modulationMidi(title, steps) };
}
