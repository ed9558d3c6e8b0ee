import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { colors } from '@/src/theme';
import { formatFixed } from '@/src/theory/format';
import type { Frequency } from '@/src/theory/pitch/frequency';
import { pitchClassName } from '@/src/theory/pitch/names';
import { midiOf, spellFrequency, spellingAmong } from '@/src/theory/pitch/spelledPitch';
import { integersFrom } from '@/src/theory/range';
import { Text } from '../ui/Text';
import { xAt, type StemPlot } from './stemLayout';

/** In semitones. The closest at which the names have room is used. */
const SPACINGS = [1, 2, 3, 4, 6, 12, 24, 48];
const WIDEST_SPACING = 96;
const TICK_HEIGHT = 4;

interface Props {
  root: Frequency;
  plot: StemPlot;
  withCents: boolean;
}

/** The notes of 12-TET, as named lines behind a scale's stems. */
export function TemperedAxis({ root, plot, withCents }: Props): ReactNode {
  const reference = usePitchReference();
  const rootPitch = spellFrequency(root, reference);
  const spelling = spellingAmong([rootPitch.alteration], reference.spelling);
  const width = withCents ? 44 : 22;
  const semitoneWidth = xAt(plot, 100) - xAt(plot, 0);
  const spacing = SPACINGS.find((each) => each * semitoneWidth >= width) ?? WIDEST_SPACING;
  const lowest = Math.ceil((plot.cents.min + rootPitch.cents) / 100);
  const highest = Math.floor((plot.cents.max + rootPitch.cents) / 100);

  return integersFrom(lowest, highest)
    .filter((semitones) => semitones % spacing === 0)
    .map((semitones) => {
      const cents = 100 * semitones - rootPitch.cents;
      return (
        <View
          key={semitones}
          aria-hidden
          style={[styles.note, { top: plot.top, left: xAt(plot, cents) - width / 2, width }]}
        >
          <View style={[styles.line, { height: plot.bottom - plot.top }]} />
          <View style={styles.tick} />
          <Text variant={withCents ? 'caption' : 'footnote'} allowFontScaling={false}>
            {pitchClassName(midiOf(rootPitch) + semitones, spelling)}
          </Text>
          {withCents && (
            <Text variant="smallNumber" color={colors.label} allowFontScaling={false}>
              {formatFixed(cents, 0)}
            </Text>
          )}
        </View>
      );
    });
}

const styles = StyleSheet.create({
  note: { position: 'absolute', alignItems: 'center' },
  line: { width: 1, backgroundColor: colors.border },
  tick: { width: 1, height: TICK_HEIGHT, marginBottom: TICK_HEIGHT, backgroundColor: colors.label },
});
