import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useLayout } from '@/src/hooks/useLayout';
import type { PitchListener } from '@/src/services/audio/pitchListener';
import { colors, spacing } from '@/src/theme';
import { formatFixed, formatSigned } from '@/src/theory/format';
import {
  readTuner,
  verdict,
  type TunerReading,
  type TunerSetup,
} from '@/src/theory/pitch/tunerReading';
import { Stat } from '../ui/Stat';
import { Text } from '../ui/Text';

const NO_VALUE = '–';

interface Props {
  listener: PitchListener;
  setup: TunerSetup;
  /** Stands in for the verdict while no note sounds. */
  prompt: string;
}

function describe(reading: TunerReading): string {
  const { nearestNote } = reading;
  if (!nearestNote) return verdict(reading);
  return `${verdict(reading)}. Nearest note: ${nearestNote.name} ${formatSigned(nearestNote.cents, 0)}¢`;
}

/** Tenths are no use, and do not fit, when the note is far from every string. */
function formatCents({ cents, nearestNote }: TunerReading): string {
  return formatSigned(cents, nearestNote ? 0 : 1);
}

/** The only part of the screen that renders at each reading. */
export function Readout({ listener, setup, prompt }: Props): ReactNode {
  const hz = useSyncExternalStore(listener.subscribe, () => listener.latest().hz);
  const live = useSyncExternalStore(listener.subscribe, () => listener.latest().live);
  const nameSize = useLayout().compact ? 60 : 104;
  const reading = hz === null ? null : readTuner(hz, setup);
  const current = live ? reading : null;
  const [letter, octave] = reading?.target.name.split(/(-?\d+)/) ?? [NO_VALUE];
  const color = current?.inTune ? colors.green : colors.text;
  const lightFor = (side: string): string =>
    current && verdict(current) === side ? colors.accent : colors.line;

  const figures = [
    { label: 'Heard Hz', value: reading && formatFixed(reading.hz, 2) },
    { label: 'Cents', value: reading && formatCents(reading), color },
    { label: 'Target Hz', value: reading && formatFixed(reading.target.hz, 2) },
  ];
  const fade = {
    opacity: live ? 1 : 0.55,
    transitionProperty: 'opacity',
    transitionDuration: 300,
  } as const;

  return (
    <View>
      <Animated.View
        accessible
        accessibilityLabel={`Note: ${reading?.target.name ?? 'none'}`}
        style={[styles.row, fade]}
      >
        <Text variant="largeTitle" color={lightFor('Flat')} style={styles.side}>
          ♭
        </Text>
        <Text
          variant="headline"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: nameSize, lineHeight: nameSize * 1.33 }}
        >
          {letter}
          <Text variant="headline" color={color} style={{ fontSize: nameSize * 0.55 }}>
            {octave}
          </Text>
        </Text>
        <Text variant="largeTitle" color={lightFor('Sharp')} style={styles.side}>
          ♯
        </Text>
      </Animated.View>
      <Text variant="strong" color={current ? color : colors.textSecondary} style={styles.centered}>
        {current ? describe(current) : prompt}
      </Text>
      <Animated.View style={[styles.row, styles.figures, fade]}>
        {figures.map(({ value, ...figure }) => (
          <View key={figure.label} style={styles.figure}>
            <Stat {...figure} value={value ?? NO_VALUE} />
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
  },
  side: { width: 64, textAlign: 'center' },
  centered: { textAlign: 'center' },
  figures: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  figure: { flex: 1 },
});
