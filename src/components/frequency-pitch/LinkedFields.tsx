import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import { parseDetunedPitch, parseFrequency } from '@/src/theory/parse/frequency';
import { parseNumber } from '@/src/theory/parse/number';
import { accept, type Parsed } from '@/src/theory/parse/parsed';
import { formatHz, isAudible, readFrequency, type Frequency } from '@/src/theory/pitch/frequency';
import { pitchName, type PitchReference } from '@/src/theory/pitch/names';
import { inRange, MIDI_RANGE } from '@/src/theory/range';
import { Inset } from '../ui/Inset';
import { LinkedField } from './LinkedField';

interface Props {
  frequency: Frequency;
  reference: PitchReference;
  onChange(frequency: Frequency): void;
}

function parseMidi(text: string): Parsed<Frequency> {
  const midi = parseNumber(text, { unit: '', ...MIDI_RANGE, integer: true });
  return midi.ok ? accept({ midi: midi.value, cents: 0 }) : midi;
}

function parseCents(text: string, midi: number): Parsed<Frequency> {
  const cents = parseNumber(text, { unit: '¢', min: -50, max: 50 });
  return cents.ok ? accept({ midi, cents: cents.value }) : cents;
}

export function LinkedFields({ frequency, reference, onChange }: Props): ReactNode {
  const { hz, midi, cents } = readFrequency(frequency, reference.a4Hz);
  const linked = { value: frequency, onChange };
  const pastMidi = !inRange(midi, MIDI_RANGE);

  return (
    <Inset>
      <View style={styles.pair}>
        <LinkedField
          {...linked}
          label="Hz"
          range="20–20,000"
          outOfRange={!isAudible(hz)}
          keyboard="numbers"
          restingText={formatHz(hz)}
          parse={(text) => parseFrequency(text, reference.a4Hz)}
        />
        <LinkedField
          {...linked}
          label="Pitch"
          range="C-1–G9"
          outOfRange={pastMidi}
          keyboard="letters"
          restingText={pitchName(midi, reference.spelling)}
          parse={parseDetunedPitch}
        />
      </View>
      <View style={styles.pair}>
        <LinkedField
          {...linked}
          label="MIDI"
          range="0–127"
          outOfRange={pastMidi}
          keyboard="numbers"
          restingText={String(midi)}
          parse={parseMidi}
        />
        <LinkedField
          {...linked}
          label="Cents"
          range="±50"
          keyboard="numbers"
          restingText={formatSigned(cents, 1)}
          parse={(text, before) => parseCents(text, readFrequency(before, reference.a4Hz).midi)}
        />
      </View>
    </Inset>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.md },
});
