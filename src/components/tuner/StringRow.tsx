import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHeard } from '@/src/hooks/tuner/useHeard';
import type { ReferenceTone } from '@/src/hooks/tuner/useReferenceTone';
import { useLayout } from '@/src/hooks/useLayout';
import type { PitchListener } from '@/src/services/audio/pitchListener';
import { MIN_FONT_SIZE, MONO_ADVANCE, sizes, spacing } from '@/src/theme';
import type { Target } from '@/src/theory/pitch/tunerReading';
import { evenChunkSize } from '../ui/chunks';
import { TargetKey, WIDEST_KEY } from './TargetKey';

interface Props {
  width: number;
  listener: PitchListener;
  strings: Target[];
  tone: ReferenceTone;
}

export function StringRow({ width, listener, strings, tone }: Props): ReactNode {
  const { compact } = useLayout();
  const litIndex = useHeard(listener, ({ reading, live }) => (live ? reading?.stringIndex : null));
  const inTune = useHeard(listener, ({ reading }) => reading?.inTune ?? false);
  const lowestHz = Math.min(...strings.map(({ hz }) => hz));

  const gap = compact ? spacing.xs : spacing.md;
  const longestName = Math.max(...strings.map(({ name }) => name.length));
  const nameWidth = longestName * MONO_ADVANCE * MIN_FONT_SIZE + spacing.sm;
  const narrowest = Math.max(compact ? sizes.touchTarget : WIDEST_KEY / 2, nameWidth);
  const across = evenChunkSize(strings.length, Math.floor((width + gap) / (narrowest + gap)));
  const keyWidth = Math.min(WIDEST_KEY, Math.floor((width + gap) / across - gap));

  return (
    <View style={[styles.row, { gap }]}>
      {strings.map((string, stringIndex) => {
        const sounding = stringIndex === tone.sounding?.stringIndex;
        return (
          <TargetKey
            key={stringIndex}
            title={`String ${strings.length - stringIndex}`}
            hideTitle={compact || strings.length > across}
            target={string}
            width={keyWidth}
            thickness={1 + (3 * lowestHz) / string.hz}
            lit={stringIndex === litIndex}
            inTune={inTune}
            sounding={sounding}
            onPress={() => (sounding ? tone.stop() : tone.play({ stringIndex }))}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
