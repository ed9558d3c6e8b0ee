import { DashPathEffect, Line, Path, Points, vec } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, spacing } from '@/src/theme';
import { formatFixed } from '@/src/theory/format';
import type { IntervalStudy } from '@/src/theory/pitch/intervalStudy';
import { SIMPLEST_WITHIN_CENTS, type Candidate } from '@/src/theory/pitch/justRatios';
import { temperedInterval } from '@/src/theory/pitch/namedIntervals';
import { centsOf } from '@/src/theory/pitch/ratio';
import { abridgeRatio } from '@/src/theory/pitch/ratioText';
import { clamp, inRange } from '@/src/theory/range';
import { Drawing, type Size } from '../drawing/Drawing';
import { DrawnText } from '../drawing/DrawnText';
import { RatioRuler, type CentsAxis } from './RatioRuler';

/** Room for half of a tick's label at each end. */
const MARGIN = 24;
const ZOOM_MARGIN = 44;
const TEMPERED_LABEL = { baseline: 12, halfWidth: 56 };
const PINS_TOP = 18;
const UNDER_RULER = 26;
const FUNNEL_HEIGHT = 20;

function centsAxis(center: number, reach: number, width: number, margin: number): CentsAxis {
  return {
    range: { min: center - reach, max: center + reach },
    xOf: (cents) => width / 2 + ((cents - center) / reach) * (width / 2 - margin),
  };
}

function describe(candidates: Candidate[]): string {
  const places = candidates.map(
    ({ ratio }) => `${abridgeRatio(ratio)} at ${formatFixed(centsOf(ratio), 2)}`,
  );
  return places.join(', ') || 'none';
}

interface Props {
  study: IntervalStudy;
}

export function CandidateRulers({ study }: Props): ReactNode {
  const { compact } = useLayout();
  return (
    <Drawing
      label={`Cents ruler around ${study.interval.label}. Simplest: ${describe(study.simplest)}. Closest: ${describe(study.closest)}.`}
      style={compact ? styles.single : styles.double}
    >
      {(size) => <Rulers study={study} size={size} zoomed={!compact} />}
    </Drawing>
  );
}

interface RulersProps extends Props {
  size: Size;
  /** Adds a second ruler that magnifies the Closest ratios, which are a blur on the first. */
  zoomed: boolean;
}

function Rulers({ study, size: { width, height }, zoomed }: RulersProps): ReactNode {
  const { interval, selected } = study;
  const { cents } = interval;
  const closest = study.closest.map(({ ratio }) => ratio);
  const simplest = study.simplest
    .map(({ ratio }) => ratio)
    .filter((ratio) => !ratio.equals(selected));

  const closestReach =
    1.2 * Math.max(...study.closest.map(({ errorCents }) => Math.abs(errorCents)));
  const overview = centsAxis(cents, Math.max(SIMPLEST_WITHIN_CENTS, closestReach), width, MARGIN);
  const zoom = centsAxis(cents, closestReach, width, ZOOM_MARGIN);
  const y = zoomed ? (height - FUNNEL_HEIGHT) / 2 - UNDER_RULER + 5 : height - UNDER_RULER;
  const zoomTop = y + UNDER_RULER + FUNNEL_HEIGHT;
  const [neckLeft, neckRight] = [
    overview.xOf(zoom.range.min) - 2,
    overview.xOf(zoom.range.max) + 2,
  ];

  const semitones = Math.round(cents / 100);
  const posts = inRange(100 * semitones, overview.range) ? [overview.xOf(100 * semitones)] : [];
  const shared = { selected, cents, width };

  return (
    <>
      {zoomed && (
        <>
          <Path
            path={`M ${neckLeft} ${y} v ${UNDER_RULER} L 0 ${zoomTop} V ${height} H ${width} V ${zoomTop} L ${neckRight} ${y + UNDER_RULER} V ${y} z`}
            color={colors.tealShade}
          />
          <RatioRuler
            {...shared}
            axis={zoom}
            ratios={closest}
            top={zoomTop + 4}
            y={height - UNDER_RULER}
            posts={[]}
            color={colors.teal}
            background={colors.tealShade}
          />
        </>
      )}
      {posts.map((x) => (
        <TemperedPost key={x} semitones={semitones} x={x} y={y} width={width} />
      ))}
      <RatioRuler
        {...shared}
        axis={overview}
        ratios={[selected, ...simplest]}
        top={PINS_TOP}
        y={y}
        posts={posts}
        color={colors.accent}
        background={colors.stage}
      />
      <Points
        mode="lines"
        points={closest
          .map((ratio) => overview.xOf(centsOf(ratio)))
          .flatMap((x) => [vec(x, y), vec(x, y - 12)])}
        color={colors.teal}
        strokeWidth={1.5}
      />
    </>
  );
}

interface PostProps {
  semitones: number;
  x: number;
  y: number;
  width: number;
}

function TemperedPost({ semitones, x, y, width }: PostProps): ReactNode {
  const { baseline, halfWidth } = TEMPERED_LABEL;
  return (
    <>
      <Line p1={vec(x, PINS_TOP)} p2={vec(x, y)} color={colors.label} strokeWidth={1}>
        <DashPathEffect intervals={[3, 4]} />
      </Line>
      <DrawnText
        text={`12-TET ${temperedInterval(semitones).short}`}
        x={clamp(x, { min: halfWidth, max: width - halfWidth })}
        baseline={baseline}
      />
    </>
  );
}

const styles = StyleSheet.create({
  single: { height: 160, marginTop: spacing.xs },
  double: { flexGrow: 1, minHeight: 330 },
});
