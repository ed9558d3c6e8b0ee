import { Circle, Group, Path, Points, Skia, type SkPath } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { Stream } from '@/src/data/streams';
import { colors } from '@/src/theme';
import type { Point } from '../drawing/circle';
import { streamColor } from './streamLook';
import { pulsePoints, type WheelLayout } from './wheel';

function polygonPath(corners: Point[]): SkPath {
  return Skia.PathBuilder.Make().addPoly(corners, true).detach();
}

interface Props {
  wheel: WheelLayout;
  streams: Stream[];
  asRings: boolean;
}

/** The faint circles that the pulses lie on. */
export function GuideCircles({ wheel: { center, radii } }: Pick<Props, 'wheel'>): ReactNode {
  return (
    <>
      {[...new Set(radii)].map((r) => (
        <Circle key={r} c={center} r={r} color={colors.border} style="stroke" strokeWidth={1} />
      ))}
    </>
  );
}

/** Each stream as a polygon or a ring, with a dot on every pulse. */
export function StreamShapes({ wheel, streams, asRings }: Props): ReactNode {
  const { center, radii, dotRadius } = wheel;
  const shapes = streams.map(({ pulses }, index) => ({
    index,
    corners: pulsePoints(center, radii[index], pulses),
    color: streamColor(streams, index),
  }));
  const backToFront = [...shapes].reverse();

  return (
    <>
      {!asRings && (
        <Path path={polygonPath(shapes[0].corners)} color={streamColor(streams, 0, 0.09)} />
      )}
      <Group style="stroke" strokeWidth={Math.max(1, dotRadius / 3)} strokeJoin="round">
        {backToFront.map(({ index, corners, color }) =>
          asRings ? (
            <Circle
              key={index}
              c={center}
              r={radii[index]}
              color={streamColor(streams, index, 0.5)}
            />
          ) : (
            <Path key={index} path={polygonPath(corners)} color={color} />
          ),
        )}
      </Group>
      {backToFront.map(({ index, corners, color }) => (
        <Group key={index} strokeCap="round">
          <Points
            points={corners}
            mode="points"
            color={colors.stage}
            strokeWidth={dotRadius * 2.5}
          />
          <Points points={corners} mode="points" color={color} strokeWidth={dotRadius * 2} />
        </Group>
      ))}
    </>
  );
}
