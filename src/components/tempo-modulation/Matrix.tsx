import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLayout } from '@/src/hooks/useLayout';
import { useRevealingScroll } from '@/src/hooks/useRevealingScroll';
import { locatePivot, type MatrixCell } from '@/src/theory/time/tempoMatrix';
import type { Pivot } from '@/src/theory/time/pivot';
import { MatrixCorner, MatrixHeaders } from './MatrixHeaders';
import { MatrixRow } from './MatrixRow';
import { CELL_HEIGHT, HEADER_SIZE, MIN_CELL_WIDTH } from './matrixSizes';

interface Props {
  rows: MatrixCell[][];
  maxTuplet: number;
  selected: Pivot;
  onSelect(cell: MatrixCell): void;
}

/** Scrolls both ways, with both headers staying in view. */
export function Matrix({ rows, maxTuplet, selected, onSelect }: Props): ReactNode {
  const { stageWidth } = useLayout();
  const { rowIndex, columnIndex } = locatePivot(selected, maxTuplet);
  const cellWidth = Math.max(MIN_CELL_WIDTH, (stageWidth - HEADER_SIZE) / rows.length);
  const width = cellWidth * rows.length;

  const down = useRevealingScroll('y', rowIndex * CELL_HEIGHT, CELL_HEIGHT);
  const { offset, scrollProps } = useRevealingScroll('x', columnIndex * cellWidth, cellWidth);
  const followingColumns = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }));

  return (
    <View style={styles.filling}>
      <View style={styles.across}>
        <MatrixCorner />
        <View style={styles.headerWindow}>
          <Animated.View style={[styles.across, { width, height: HEADER_SIZE }, followingColumns]}>
            <MatrixHeaders maxTuplet={maxTuplet} selectedIndex={columnIndex} />
          </Animated.View>
        </View>
      </View>

      <Animated.ScrollView
        {...down.scrollProps}
        bounces={false}
        contentContainerStyle={styles.across}
      >
        <View style={styles.rowHeaders}>
          <MatrixHeaders maxTuplet={maxTuplet} selectedIndex={rowIndex} />
        </View>
        <Animated.ScrollView {...scrollProps} bounces={false}>
          <View style={{ width }}>
            {rows.map((cells, index) => (
              <MatrixRow
                key={index}
                cells={cells}
                selectedIndex={index === rowIndex ? columnIndex : null}
                onSelect={onSelect}
              />
            ))}
          </View>
        </Animated.ScrollView>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  across: { flexDirection: 'row' },
  headerWindow: { flex: 1, overflow: 'hidden' },
  rowHeaders: { width: HEADER_SIZE },
});
