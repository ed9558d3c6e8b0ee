import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { integersFrom } from '@/src/theory/range';

const RADIUS = 15;
const STROKE = 1.5;
/** At this size, a polygon with more corners looks like a circle. */
const MOST_CORNERS = 12;

interface Props {
  corners: number;
  color: string;
}

/** Built from views, one to a side, which cost far less than a canvas in each row. */
export function PolygonIcon({ corners, color }: Props): ReactNode {
  if (corners > MOST_CORNERS) {
    return <View style={[styles.icon, styles.circle, { borderColor: color }]} />;
  }

  const halfAngle = Math.PI / corners;
  return (
    <View style={styles.icon}>
      {corners === 1 ? (
        <View style={[styles.point, { backgroundColor: color }]} />
      ) : (
        integersFrom(0, corners - 1).map((side) => (
          <View
            key={side}
            style={[
              styles.side,
              {
                width: 2 * RADIUS * Math.sin(halfAngle) + STROKE,
                backgroundColor: color,
                transform: [
                  { rotate: `${(2 * side + 1) * halfAngle}rad` },
                  { translateY: -RADIUS * Math.cos(halfAngle) },
                ],
              },
            ]}
          />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 2 * RADIUS, height: 2 * RADIUS, alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: RADIUS, borderWidth: STROKE },
  point: { width: 8, height: 8, borderRadius: 4 },
  side: { position: 'absolute', height: STROKE, borderRadius: STROKE },
});
