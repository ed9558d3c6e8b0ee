import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fittedSize, spacing } from '@/src/theme';
import { BEAT_UNITS, type BeatUnit } from '@/src/theory/time/noteValue';
import { formatBpm, spokenTempo } from '@/src/theory/time/tempo';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Three digits and a margin. Fewer are set no larger. */
const FULL_WIDTH_DIGITS = 3.5;
/** Decimals are set smaller, so that the whole number still reads from a music stand. */
const DECIMALS_SCALE = 0.45;

interface Props {
  width: number;
  caption: string;
  bpm: number;
  beatUnit: BeatUnit;
  onPress(): void;
}

/** The tempo in the middle of the dial. */
export function TempoReadout({ width, caption, bpm, beatUnit, onPress }: Props): ReactNode {
  const note = BEAT_UNITS[beatUnit];
  const [whole, decimals = ''] = formatBpm(bpm).split(/(?=\.)/);
  const fullSize = fittedSize(FULL_WIDTH_DIGITS, width, Infinity);
  const digits = whole.length + decimals.length * DECIMALS_SCALE;
  const fontSize = fittedSize(digits, width, fullSize);

  return (
    <Touchable
      accessibilityLabel="Tempo"
      accessibilityValue={{ text: spokenTempo(note, bpm) }}
      onPress={onPress}
      style={[styles.readout, { width }]}
    >
      <Text variant="title" color={colors.accent} fit>
        {caption}
      </Text>
      <View style={[styles.figure, { height: fullSize * 1.15 }]}>
        <Text variant="headline" allowFontScaling={false} style={[styles.digits, { fontSize }]}>
          {whole}
          <Text variant="headline" style={{ fontSize: fontSize * DECIMALS_SCALE }}>
            {decimals}
          </Text>
        </Text>
      </View>
      <View style={styles.unit}>
        <NoteGlyph note={note} size={20} color={colors.textSecondary} />
        <Text variant="label">per minute</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center' },
  figure: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  // The font's line is taller than its digits, and may overhang the figure's box.
  digits: { marginVertical: -40 },
  unit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
