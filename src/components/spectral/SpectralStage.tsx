import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spectralInputs } from '@/src/data/modules/spectral';
import { useInputs } from '@/src/hooks/useInputs';
import { useLayout } from '@/src/hooks/useLayout';
import { useStrike } from '@/src/hooks/useStrike';
import { colors, spacing } from '@/src/theme';
import { formatDecimal, formatSigned } from '@/src/theory/format';
import { isSounded, type SpectrumPitch } from '@/src/theory/pitch/combinationTones';
import { isAudible } from '@/src/theory/pitch/frequency';
import { playedHz, type Spelled } from '@/src/theory/pitch/spelledNote';
import { toggleTone, type SpelledSpectrum } from '@/src/theory/pitch/spelledSpectrum';
import { GrandStaff, type StaffNote } from '../notation/GrandStaff';
import { PitchName } from '../notation/PitchName';
import { PlaybackSegments } from '../notation/PlaybackSegments';
import { StaffBar } from '../notation/StaffBar';
import { Stat, StatRow } from '../ui/Stat';
import { Text } from '../ui/Text';
import { describePitch } from './toneText';

function isOnlyLowerFundamental(pitch: SpectrumPitch): boolean {
  return pitch.fundamental === 'lower' && !isSounded(pitch);
}

/** Lowest first, except that the lower fundamentals go last, as they would fill a phone's staff. */
function inStaffOrder(pitches: Spelled<SpectrumPitch>[]): Spelled<SpectrumPitch>[] {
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
  spectrum: SpelledSpectrum;
  chord: Spelled<SpectrumPitch>[];
}

export function SpectralStage({ spectrum: { inputs, tones, noteheads }, chord }: Props): ReactNode {
  const { compact } = useLayout();
  const [{ playback, chord: choice, selected }, change] = useInputs(spectralInputs);
  const strike = useStrike();
  const reinforcedCount = noteheads.filter((pitch) => pitch.reinforced).length;

  function pressNote(pitch: Spelled<SpectrumPitch>): void {
    if (choice === 'selected') change({ selected: toggleTone(selected, pitch) });
    strike(playedHz(pitch, playback));
  }

  function toNote(pitch: Spelled<SpectrumPitch>): StaffNote {
    return {
      pitch: pitch.written,
      color: colorOf(pitch),
      label: `Play note ${describePitch(pitch)}`,
      selected: chord.includes(pitch),
      tag: tagOf(pitch),
      onPress: () => pressNote(pitch),
      caption: <Caption pitch={pitch} />,
    };
  }

  return (
    <View style={styles.stage}>
      <StaffBar>
        <PlaybackSegments value={playback} onChange={(next) => change({ playback: next })} />
      </StaffBar>
      <GrandStaff
        notes={inStaffOrder(noteheads.filter(({ hz }) => isAudible(hz))).map(toNote)}
        height={compact ? 200 : 240}
        space={compact ? 9 : 12}
        chord={chord}
      />
      {!compact && (
        <StatRow>
          <Stat label="Inputs" value={String(inputs.length)} color={colors.accent} />
          <Stat label="Combination tones" value={String(tones.length)} />
          <Stat label="Reinforced pitches" value={String(reinforcedCount)} color={colors.teal} />
        </StatRow>
      )}
    </View>
  );
}

interface CaptionProps {
  pitch: Spelled<SpectrumPitch>;
}

function Caption({ pitch }: CaptionProps): ReactNode {
  return (
    <>
      <Text variant="smallNumber" color={colorOf(pitch)}>
        {formatDecimal(pitch.hz, pitch.hz < 1000 ? 1 : 0)}
      </Text>
      <PitchName pitch={pitch.written} variant="smallNumber" />
      <Text variant="smallNumber">{formatSigned(pitch.written.cents, 0)}</Text>
      <View style={[styles.dot, pitch.reinforced && styles.reinforced]} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'space-evenly', padding: spacing.sm },
  dot: { width: 5, height: 5, borderRadius: 2.5 },
  reinforced: { backgroundColor: colors.teal },
});
