import { capitalize } from '@/src/theory/format';
import {
  describeMarking,
  describePivot,
  describeTempoChange,
  pivotEquation,
} from '@/src/theory/time/pivot';
import { formatBpm } from '@/src/theory/time/tempo';
import type { MatrixCell, MatrixQuery } from '@/src/theory/time/tempoMatrix';

export function tempoModulationText(
  query: MatrixQuery,
  selected: MatrixCell,
  onTarget: MatrixCell[],
): string {
  const { bpm, targetBpm, tolerance, maxTuplet } = query;

  const lines = [
    'Tempo Modulation',
    describeTempoChange(bpm, selected.bpm),
    describeMarking(selected),
    capitalize(describePivot(selected)),
    pivotEquation(bpm, selected),
  ];
  if (targetBpm !== null) {
    const ways = onTarget.map((cell) => `${describeMarking(cell)} (${pivotEquation(bpm, cell)})`);
    lines.push(
      '',
      `To ${formatBpm(targetBpm)} ±${tolerance} BPM, with tuplets up to ${maxTuplet}:`,
      ...(ways.length > 0 ? ways : ['No single pivot gets there']),
    );
  }
  return lines.join('\n');
}
