import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme';
import type { PlacedHit } from '@/src/theory/time/cue/fit';

const REACH = 50;
const DOT = 8;

interface Props {
  hit: PlacedHit;
  toleranceFrames: number;
}

/** The tolerance as a band around the grid line. A missed hit stands just outside it. */
export function ErrorGauge({ hit: { errorFrames, caught }, toleranceFrames }: Props): ReactNode {
  const x =
    caught && toleranceFrames > 0
      ? (REACH * errorFrames) / toleranceFrames
      : (REACH + DOT) * Math.sign(errorFrames);
  return (
    <View style={styles.band}>
      <View style={styles.gridLine} />
      <View
        style={[
          styles.dot,
          { marginLeft: x, backgroundColor: caught ? colors.teal : colors.warning },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  band: { width: 2 * REACH, height: DOT, borderRadius: DOT / 2, backgroundColor: colors.tealTint },
  gridLine: {
    position: 'absolute',
    left: REACH,
    top: -DOT / 2,
    width: 1,
    height: 2 * DOT,
    backgroundColor: colors.line,
  },
  dot: {
    position: 'absolute',
    left: REACH - DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
  },
});
