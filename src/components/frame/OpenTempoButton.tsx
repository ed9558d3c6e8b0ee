import type { ReactNode } from 'react';
import type { ModuleId } from '@/src/data/modules';
import { formatBpm } from '@/src/theory/time/tempo';
import { OpenInButton } from './OpenInButton';

interface Props {
  from: ModuleId;
  /** In quarter notes. */
  bpm: number;
  disabled?: boolean;
  flex?: number;
}

/** "Open in…" for a tempo. */
export function OpenTempoButton({ bpm, ...button }: Props): ReactNode {
  return (
    <OpenInButton kind="tempo" value={String(bpm)} summary={`♩ = ${formatBpm(bpm)}`} {...button} />
  );
}
