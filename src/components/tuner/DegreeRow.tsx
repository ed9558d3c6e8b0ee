import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHeard } from '@/src/hooks/tuner/useHeard';
import type { ReferenceTone } from '@/src/hooks/tuner/useReferenceTone';
import type { PitchListener } from '@/src/services/audio/pitchListener';
import { spacing } from '@/src/theme';
import { isAudible } from '@/src/theory/pitch/frequency';
import { scaleTarget, type ScaleTargets } from '@/src/theory/scale/scaleTargets';
import { TargetKey, WIDEST_KEY } from './TargetKey';

const NEIGHBORS = [
  { title: 'Below', offset: -1 },
  { title: 'Nearest', offset: 0 },
  { title: 'Above', offset: 1 },
];

interface Props {
  width: number;
  listener: PitchListener;
  scale: ScaleTargets;
  tone: ReferenceTone;
}

/** The degree last heard, or else the root, between its neighbors. */
export function DegreeRow({ width, listener, scale, tone }: Props): ReactNode {
  const nearestIndex = useHeard(listener, ({ reading }) => reading?.scaleIndex ?? 0);
  const live = useHeard(listener, (heard) => heard.live);
  const inTune = useHeard(listener, ({ reading }) => reading?.inTune ?? false);
  const keyWidth = Math.min(WIDEST_KEY, (width - 2 * spacing.sm) / NEIGHBORS.length);

  return (
    <View style={styles.row}>
      {NEIGHBORS.map(({ title, offset }) => {
        const scaleIndex = nearestIndex + offset;
        const target = scaleTarget(scale, scaleIndex);
        const sounding = scaleIndex === tone.sounding?.scaleIndex;
        return (
          isAudible(target.hz) && (
            <TargetKey
              key={title}
              title={title}
              target={target}
              width={keyWidth}
              lit={live && offset === 0}
              inTune={inTune}
              sounding={sounding}
              onPress={() => (sounding ? tone.stop() : tone.play({ scaleIndex }))}
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
});
