import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { useHapticTick } from '@/src/hooks/useHapticTick';
import { useLayout } from '@/src/hooks/useLayout';
import { spacing } from '@/src/theme';
import { fitAccents, litPulseAt, raiseAccent, type Accent } from '@/src/theory/time/metronome';
import { GroupBracket } from './GroupBracket';
import { Pulse } from './Pulse';
import { layOutPulses } from './pulseLayout';

/** `blockHeights` are for a bar in one row, in two, and in more. */
const MEASURES = {
  compact: { margin: 12, groupGap: 8, blockHeights: [20, 14, 10] },
  regular: { margin: 36, groupGap: 18, blockHeights: [42, 18, 10] },
};
const NAMED_FROM_WIDTH = 60;

interface Props {
  meterGroups: number[];
  savedAccents: Accent[];
  playhead: SharedValue<number | null>;
  onChange(accents: Accent[]): void;
}

/** The bar, a column for each pulse. A tap raises that pulse's accent. */
export function Pulses({ meterGroups, savedAccents, playhead, onChange }: Props): ReactNode {
  const { compact, stageWidth } = useLayout();
  const tick = useHapticTick();
  const { margin, groupGap, blockHeights } = compact ? MEASURES.compact : MEASURES.regular;
  const { rows, pulseWidth } = layOutPulses(meterGroups, {
    width: stageWidth - 2 * margin,
    groupGap,
  });

  const accents = fitAccents(meterGroups, savedAccents);
  const pulsesInBar = accents.length;
  const litPulse = useDerivedValue(() => {
    const bars = playhead.get();
    return bars === null ? null : litPulseAt(bars, pulsesInBar);
  });

  function raise(pulse: number): void {
    tick();
    onChange(raiseAccent(accents, pulse));
  }

  return (
    <View style={styles.bar}>
      {rows.map((runs) => (
        <View key={runs[0].pulses[0]} style={[styles.row, { gap: groupGap }]}>
          {runs.map((run) => (
            <View key={run.pulses[0]}>
              {meterGroups.length > 1 && <GroupBracket run={run} />}
              <View style={styles.row}>
                {run.pulses.map((pulse) => (
                  <Pulse
                    key={pulse}
                    pulse={pulse}
                    accent={accents[pulse]}
                    width={pulseWidth}
                    blockHeight={blockHeights[Math.min(rows.length, blockHeights.length) - 1]}
                    named={!compact && rows.length === 1 && pulseWidth >= NAMED_FROM_WIDTH}
                    litPulse={litPulse}
                    onPress={raise}
                  />
                ))}
              </View>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'center', gap: spacing.sm },
  row: { flexDirection: 'row' },
});
