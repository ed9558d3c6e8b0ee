import type { ReactNode } from 'react';
import { colors } from '@/src/theme';
import { formatCount } from '@/src/theory/format';
import { describeMarking, pivotWorking } from '@/src/theory/time/pivot';
import { formatBpm } from '@/src/theory/time/tempo';
import type { MatrixCell } from '@/src/theory/time/tempoMatrix';
import { PivotMarking } from '../notation/PivotMarking';
import { SectionBar } from '../ui/SectionBar';
import { Table, type Column } from '../ui/Table';
import { OutOfReach } from './OutOfReach';

interface Props {
  startBpm: number;
  cells: MatrixCell[];
  selected: MatrixCell;
  onSelect(cell: MatrixCell): void;
}

export function TargetCells({ startBpm, cells, selected, onSelect }: Props): ReactNode {
  const columns: Column<MatrixCell>[] = [
    { title: 'In the score', width: 132, cell: (cell) => <PivotMarking pivot={cell} /> },
    {
      title: 'Working',
      cell: (cell) => pivotWorking(startBpm, cell),
      color: () => colors.textSecondary,
    },
    {
      title: 'BPM',
      width: 64,
      align: 'right',
      cell: (cell) => formatBpm(cell.bpm),
      color: () => colors.teal,
    },
  ];

  return (
    <>
      <SectionBar title="Reaches the target" note={formatCount(cells.length, 'cell')} />
      {cells.length === 0 ? (
        <OutOfReach />
      ) : (
        <Table
          columns={columns}
          items={cells}
          describe={(cell) => `${describeMarking(cell)} reaches ${formatBpm(cell.bpm)}`}
          isSelected={(cell) => cell === selected}
          onPress={onSelect}
        />
      )}
    </>
  );
}
