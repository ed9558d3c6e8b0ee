import { useMemo } from 'react';
import { tempoMatrix, type MatrixCell, type MatrixQuery } from '@/src/theory/time/tempoMatrix';

interface TempoMatrix {
  rows: MatrixCell[][];
  maxTuplet: number;
  onTarget: MatrixCell[];
}

/** The cells keep their identity when only the selection changes, so that they are not redrawn. */
export function useTempoMatrix({ bpm, tolerance, maxTuplet, targetBpm }: MatrixQuery): TempoMatrix {
  return useMemo(() => {
    const rows = tempoMatrix({ bpm, tolerance, maxTuplet, targetBpm });
    return { rows, maxTuplet, onTarget: rows.flat().filter((cell) => cell.onTarget) };
  }, [bpm, tolerance, maxTuplet, targetBpm]);
}
