import type { Fraction } from 'fraction.js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import { formatFixed } from '@/src/theory/format';
import { abridgeRatio } from '@/src/theory/pitch/ratioText';
import {
  beatsAgainstTempered,
  HIGHEST_BEATING_PARTIAL,
  type Beats,
} from '@/src/theory/pitch/tempered';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Hint';
import { SectionBar } from '../ui/SectionBar';
import { Text } from '../ui/Text';
import { BeatWave } from './BeatWave';

const NO_BEATS = `No low partials coincide. To count beats, select a ratio with a denominator of ${HIGHEST_BEATING_PARTIAL} or less.`;

interface Props {
  ratio: Fraction;
  rootHz: number | null;
}

export function BeatsSection({ ratio, rootHz }: Props): ReactNode {
  const beats = rootHz === null ? null : beatsAgainstTempered(rootHz, ratio);
  return (
    <>
      <SectionBar title="Beats" note={`${abridgeRatio(ratio, 6)} against 12-TET`} />
      {beats ? (
        <BeatsCard beats={beats} />
      ) : (
        <Hint>{rootHz === null ? 'Set a root to count the beats.' : NO_BEATS}</Hint>
      )}
    </>
  );
}

interface CardProps {
  beats: Beats;
}

function BeatsCard({ beats }: CardProps): ReactNode {
  const rate = formatFixed(beats.beatHz, 2);
  const partials = { root: beats.root, '12-TET note': beats.tempered };
  return (
    <Card style={styles.card}>
      <View accessible accessibilityLabel={`${rate} beats per second`} style={styles.line}>
        <Text variant="headline">{rate}</Text>
        <Text variant="caption" style={styles.words}>
          beats per second
        </Text>
      </View>
      <BeatWave beatHz={beats.beatHz} />
      {Object.entries(partials).map(([note, { partial, hz }]) => (
        <View key={note} accessible style={styles.line}>
          <Text variant="caption" style={styles.words}>
            Partial {partial} of the {note}
          </Text>
          <Text variant="number">{formatFixed(hz, 2)} Hz</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.md, paddingTop: spacing.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  words: { flexShrink: 1 },
});
