import { Circle, Line, Points, vec } from '@shopify/react-native-skia';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { describeDegrees } from '@/src/data/scaleSetup';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, drawnTextSizes, MONO_ADVANCE, sizes } from '@/src/theme';
import type { Frequency } from '@/src/theory/pitch/frequency';
import { clamp } from '@/src/theory/range';
import { degreeLabel, ROOT, type Degree } from '@/src/theory/scale/scale';
import { Drawing } from '../drawing/Drawing';
import { DrawnFigures } from '../drawing/DrawnFigures';
import {
  centsRange,
  nearestHead,
  placeHeads,
  labelStems,
  type Head,
  type StemPlot,
} from './stemLayout';
import { TemperedAxis } from './TemperedAxis';

const MEASURES = {
  compact: {
    minHeight: 124,
    side: 22,
    above: 24,
    below: 24,
    textSize: drawnTextSizes.small,
    stem: 1.5,
  },
  roomy: {
    minHeight: 250,
    side: 44,
    above: 30,
    below: 46,
    textSize: drawnTextSizes.large,
    stem: 2,
  },
};
const HEAD_WIDTH_IN_STEMS = 4.5;

interface Props {
  degrees: Degree[];
  root: Frequency;
  litNumber: number;
  onPick(number: number): void;
}

/** Each degree as a stem among the notes of 12-TET. On a phone its label is its number. */
export function ScaleGraph({ degrees, root, litNumber, onPick }: Props): ReactNode {
  const { compact, wide, stageWidth } = useLayout();
  const { minHeight, side, above, below, textSize, stem } = MEASURES[compact ? 'compact' : 'roomy'];
  const [height, setHeight] = useState(minHeight);
  const plot = {
    cents: centsRange(degrees),
    left: side,
    right: stageWidth - side,
    top: above,
    bottom: height - below,
  };
  const heads = placeHeads(degrees, plot);
  const labels = labelStems(heads, {
    textOf: (number) => (compact ? String(number) : degreeLabel(degrees[number - 1] ?? ROOT)),
    characterWidth: textSize * MONO_ADVANCE,
    lineHeight: textSize * 1.25,
    drawingWidth: stageWidth,
  });
  const lit = heads[litNumber];

  const tap = Gesture.Tap()
    .withTestId('scale-tap')
    .maxDistance(sizes.tapSlop)
    .runOnJS(true)
    .onEnd(({ x }, isTap) => isTap && onPick(nearestHead(heads, x)));

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} style={[{ minHeight }, wide && styles.growing]}>
        <TemperedAxis root={root} plot={plot} withCents={!compact} />
        <Drawing
          label={`The scale against 12-TET: ${describeDegrees(degrees)}. The table has each degree`}
          style={StyleSheet.absoluteFill}
          onSize={(size) => setHeight(size.height)}
        >
          {() => (
            <>
              <Line
                p1={vec(plot.left, plot.bottom)}
                p2={vec(plot.right, plot.bottom)}
                color={colors.line}
                strokeWidth={1}
              />
              <Stems heads={heads} plot={plot} maxWidth={stem} />
              <Line
                p1={lit}
                p2={vec(lit.x, plot.bottom)}
                color={colors.text}
                strokeWidth={1.5 * stem}
              />
              <Circle c={lit} r={3 * stem} color={colors.text} />
              <DrawnFigures
                figures={labels.filter(({ number }) => number !== litNumber)}
                size={textSize}
                color={colors.accent}
              />
              <DrawnFigures
                figures={labels.filter(({ number }) => number === litNumber)}
                size={textSize}
                color={colors.text}
              />
            </>
          )}
        </Drawing>
      </View>
    </GestureDetector>
  );
}

interface StemsProps {
  heads: Head[];
  plot: StemPlot;
  maxWidth: number;
}

/** The more there are, the finer they are drawn. */
function Stems({ heads, plot, maxWidth }: StemsProps): ReactNode {
  const roomEach = (plot.right - plot.left) / heads.length;
  const width = clamp(roomEach / HEAD_WIDTH_IN_STEMS, { min: 0.3, max: maxWidth });
  const strokes = heads.flatMap((head) => [head, { x: head.x, y: plot.bottom }]);
  return (
    <>
      <Points mode="lines" points={strokes} color={colors.accent} strokeWidth={width} />
      <Points
        mode="points"
        points={heads}
        color={colors.accent}
        strokeWidth={width * HEAD_WIDTH_IN_STEMS}
        strokeCap="round"
      />
    </>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
