import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { useStrike } from '@/src/hooks/useStrike';
import { colors, sizes, spacing } from '@/src/theme';
import { formatDecimal } from '@/src/theory/format';
import { isSounded, type Spectrum, type SpectrumPitch } from '@/src/theory/pitch/combinationTones';
import { isAudible, nearestPitch } from '@/src/theory/pitch/frequency';
import { detunedName } from '@/src/theory/pitch/names';
import { GrandStaff, type StaffNote } from '../notation/GrandStaff';
import { Stat, StatRow } from '../ui/Stat';
import { Text } from '../ui/Text';
import { describePitch } from './toneText';

/** Room for a name and its cents: 'C♯5 −14'. */
const NAMED_COLUMN_WIDTH = 62;

function isOnlyLowerFundamental(pitch: SpectrumPitch): boolean {
  return pitch.fundamental === 'lower' && !isSounded(pitch);
}

/** Lowest first, except that the lower fundamentals go last, as they would fill a phone's staff. */
function inStaffOrder(pitches: SpectrumPitch[]): SpectrumPitch[] {
  return [
    ...pitches.filter((pitch) => !isOnlyLowerFundamental(pitch)),
    ...pitches.filter(isOnlyLowerFundamental).reverse(),
  ];
}

function colorOf(pitch: SpectrumPitch): string {
  if (pitch.inputLetters.length > 0) return colors.accent;
  if (pitch.reinforced || pitch.fundamental === 'highest') return colors.teal;
  return isSounded(pitch) ? colors.text : colors.textSecondary;
}

function tagOf({ inputLetters, fundamental }: SpectrumPitch): string | undefined {
  if (inputLetters.length > 0) return inputLetters.join('');
  return fundamental ? 'fund' : undefined;
}

interface Props {
  spectrum: Spectrum;
}

export function SpectralStage({ spectrum: { inputsHz, tones, noteheads } }: Props): ReactNode {
  const { compact } = useLayout();
  const reference = usePitchReference();
  const strike = useStrike();
  const reinforcedCount = noteheads.filter((pitch) => pitch.reinforced).length;

  function toNote(pitch: SpectrumPitch): StaffNote {
    return {
      midi: nearestPitch(pitch.hz, reference.a4Hz).midi,
      color: colorOf(pitch),
      label: `Play note ${describePitch(pitch, reference)}`,
      selected: pitch.inputLetters.length > 0,
      tag: tagOf(pitch),
      onPress: () => strike(pitch.hz),
      caption: <Caption pitch={pitch} name={compact ? null : detunedName(pitch.hz, reference)} />,
    };
  }

  return (
    <View style={styles.stage}>
      <GrandStaff
        notes={inStaffOrder(noteheads.filter(({ hz }) => isAudible(hz))).map(toNote)}
        height={compact ? 190 : 280}
        space={compact ? 9 : 13}
        minColumnWidth={compact ? sizes.touchTarget : NAMED_COLUMN_WIDTH}
      />
      {!compact && (
        <StatRow>
          <Stat label="Inputs" value={String(inputsHz.length)} color={colors.accent} />
          <Stat label="Combination tones" value={String(tones.length)} />
          <Stat label="Reinforced pitches" value={String(reinforcedCount)} color={colors.teal} />
        </StatRow>
      )}
    </View>
  );
}

interface CaptionProps {
  pitch: SpectrumPitch;
  name: string | null;
}

function Caption({ pitch, name }: CaptionProps): ReactNode {
  return (
    <View style={styles.caption}>
      <Text variant={name === null ? 'smallNumber' : 'number'} color={colorOf(pitch)}>
        {formatDecimal(pitch.hz, pitch.hz < 1000 ? 1 : 0)}
      </Text>
      {name !== null && (
        <Text variant="smallNumber" fit>
          {name}
        </Text>
      )}
      <View style={[styles.dot, pitch.reinforced && styles.reinforced]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'space-evenly', padding: spacing.sm },
  caption: { maxWidth: '100%', alignItems: 'center', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: 2.5 },
  reinforced: { backgroundColor: colors.teal },
});
