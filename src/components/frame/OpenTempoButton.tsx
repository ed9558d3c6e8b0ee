import type { ReactNode } from 'react';
import type { ModuleId } from '@/src/data/modules';
import { BPM_RANGE, inRange } from '@/src/theory/range';
import { modulationTrack, type ModulationStep } from '@/src/theory/time/modulationTrack';
import { formatBpm } from '@/src/theory/time/tempo';
import { clickTrackText } from '@/src/theory/time/track/text';
import { OpenInButton } from './OpenInButton';

interface Props {
  from: ModuleId;
  /** In quarter notes. */
  bpm: number;
  /** The modulations that lead to it, which can open as a click track. */
  steps?: readonly ModulationStep[];
  disabled?: boolean;
  flex?: number;
}

/** "Open in…" for a tempo. Only a click track can take one that is out of range. */
export function OpenTempoButton({ bpm, steps, ...button }: Props): ReactNode {
  const summary = `♩ = ${formatBpm(bpm)}`;
  const track = steps?.length ? clickTrackText(modulationTrack(steps)) : undefined;
  return track && !inRange(bpm, BPM_RANGE) ? (
    <OpenInButton kind="track" value={track} summary={summary} {...button} />
  ) : (
    <OpenInButton kind="tempo" value={String(bpm)} track={track} summary={summary} {...button} />
  );
}
