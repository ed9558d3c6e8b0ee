import { Path, Points } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { Stream } from '@/src/data/streams';
import { colors, drawnTextSizes, sizes } from '@/src/theme';
import { isCoincidence, type AttackPoint, type Composite } from '@/src/theory/time/polyrhythm';
import { boxesPath } from '../drawing/boxesPath';
import { DrawnFigures, type Figure } from '../drawing/DrawnFigures';
import { streamColor, streamInk } from './streamLook';
import { POSITION_LINE_HEIGHT, positionTexts, type Strip } from './stripLayout';

const FRACTION_BAR_WIDTH = 10;

function xOf({ number }: AttackPoint, { xs }: Strip): number {
  return xs[number - 1];
}

function numbersOf(attacks: AttackPoint[], strip: Strip): Figure[] {
  const baseline = strip.numbersBottom - 8;
  return attacks.map((attack) => ({
    text: String(attack.number),
    x: xOf(attack, strip),
    baseline,
  }));
}

interface Props {
  strip: Strip;
  streams: Stream[];
  composite: Composite;
}

/** For each attack: a dot in each lane that has it, its number, and its position in the cycle. */
export function StripMarks({ strip, streams, composite }: Props): ReactNode {
  const { attacks, coincidences } = composite;
  const laneYs = streams.map((_, index) => (index + 0.5) * strip.laneHeight);
  const laneEnds = [0, strip.xs[attacks.length]];
  return (
    <>
      <Points
        mode="lines"
        points={laneYs.flatMap((y) => laneEnds.map((x) => ({ x, y })))}
        color={colors.surface}
        strokeWidth={1}
      />
      <Shading attacks={coincidences} strip={strip} />
      {laneYs.map((y, index) => (
        <Lane
          key={index}
          attacks={attacks.filter(({ streamIndexes }) => streamIndexes.includes(index))}
          strip={strip}
          y={y}
          color={streamColor(streams, index)}
          ink={streamInk(streams, index)}
        />
      ))}
      <DrawnFigures
        figures={numbersOf(coincidences, strip)}
        size={strip.numberSize}
        color={colors.text}
      />
      <Positions attacks={attacks} strip={strip} />
    </>
  );
}

interface PartProps {
  attacks: AttackPoint[];
  strip: Strip;
}

function Shading({ attacks, strip }: PartProps): ReactNode {
  const width = strip.columnWidth - 2;
  const height = strip.numbersBottom;
  const pills = attacks.map((attack) => ({
    x: xOf(attack, strip) - width / 2,
    y: 0,
    width,
    height,
  }));
  return <Path path={boxesPath(pills, sizes.smallRadius)} color={colors.border} />;
}

interface LaneProps extends PartProps {
  y: number;
  color: string;
  ink: string;
}

/** A stream's dots, and the numbers of the attacks that are its alone. */
function Lane({ attacks, strip, y, color, ink }: LaneProps): ReactNode {
  const alone = attacks.filter((attack) => !isCoincidence(attack));
  return (
    <>
      <Points
        mode="points"
        points={attacks.map((attack) => ({ x: xOf(attack, strip), y }))}
        color={color}
        strokeWidth={strip.dotSize}
        strokeCap="round"
      />
      <DrawnFigures figures={numbersOf(alone, strip)} size={strip.numberSize} color={ink} />
    </>
  );
}

function Positions({ attacks, strip }: PartProps): ReactNode {
  const figures = attacks.flatMap((attack) =>
    positionTexts(attack, strip.positionLines).map((text, line) => ({
      text,
      line,
      x: xOf(attack, strip),
      baseline: strip.numbersBottom + (line + 1) * POSITION_LINE_HEIGHT,
    })),
  );
  const fractionBars = figures
    .filter(({ line }) => line > 0)
    .flatMap(({ x, baseline }) => [
      { x: x - FRACTION_BAR_WIDTH / 2, y: baseline - drawnTextSizes.small },
      { x: x + FRACTION_BAR_WIDTH / 2, y: baseline - drawnTextSizes.small },
    ]);
  return (
    <>
      <DrawnFigures figures={figures} size={drawnTextSizes.small} color={colors.label} />
      <Points mode="lines" points={fractionBars} color={colors.line} strokeWidth={1} />
    </>
  );
}
