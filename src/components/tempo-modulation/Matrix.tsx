import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useLayout } from '@/src/hooks/useLayout';
import { useRevealingScroll } from '@/src/hooks/useRevealingScroll';
import { colors } from '@/src/theme';
import type { Pivot } from '@/src/theory/time/pivot';
import { locatePivot, type MatrixCell } from '@/src/theory/time/tempoMatrix';
import { ColumnHeaders, RowHeaders } from './MatrixHeaders';
import { MatrixRow } from './MatrixRow';
import { MIN_CELL_HEIGHT, MIN_CELL_WIDTH, ROW_HEADER_WIDTH, wholeCellSize } from './matrixSizes';

/** Beside the panel the matrix starts from the few, and grows to fill the window. */
const ROWS_IN_VIEW = { few: 5, many: 10 };

interface Props {
  rows: MatrixCell[][];
  maxTuplet: number;
  selected: Pivot;
  onSelect(cell: MatrixCell): void;
}

/** Scrolls both ways by whole cells, with both headers staying in view. */
export function Matrix({ rows, maxTuplet, selected, onSelect }: Props): ReactNode {
  const { wide, compact, stageWidth } = useLayout();
  const minHeight = MIN_CELL_HEIGHT * (wide || compact ? ROWS_IN_VIEW.few : ROWS_IN_VIEW.many);
  const [viewHeight, setViewHeight] = useState(minHeight);
  const cellHeight = wholeCellSize(viewHeight, MIN_CELL_HEIGHT, rows.length);
  const cellWidth = wholeCellSize(stageWidth - ROW_HEADER_WIDTH, MIN_CELL_WIDTH, rows.length);
  const width = cellWidth * rows.length;
  const height = cellHeight * rows.length;

  const { rowIndex, columnIndex } = locatePivot(selected, maxTuplet);
  const down = useRevealingScroll('y', rowIndex * cellHeight, cellHeight);
  const across = useRevealingScroll('x', columnIndex * cellWidth, cellWidth);

  return (
    <>
      <ColumnHeaders
        maxTuplet={maxTuplet}
        selectedIndex={columnIndex}
        width={width}
        offset={across.offset}
      />
      <View
        style={[styles.growing, { height: minHeight }]}
        onLayout={({ nativeEvent }) => setViewHeight(Math.round(nativeEvent.layout.height))}
      >
        <Animated.ScrollView
          {...down.scrollProps}
          bounces={false}
          decelerationRate="fast"
          snapToInterval={cellHeight}
          contentContainerStyle={[styles.sideBySide, { height }]}
        >
          <RowHeaders maxTuplet={maxTuplet} selectedIndex={rowIndex} />
          <Animated.ScrollView
            {...across.scrollProps}
            bounces={false}
            decelerationRate="fast"
            snapToInterval={cellWidth}
          >
            <View style={{ width, height }}>
              <View style={[styles.column, { left: columnIndex * cellWidth, width: cellWidth }]} />
              {rows.map((cells, index) => (
                <MatrixRow
                  key={index}
                  cells={cells}
                  isSelectedRow={index === rowIndex}
                  selectedColumn={columnIndex}
                  onSelect={onSelect}
                />
              ))}
            </View>
          </Animated.ScrollView>
        </Animated.ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  column: { position: 'absolute', height: '100%', backgroundColor: colors.accentTint },
});
