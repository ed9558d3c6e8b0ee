import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LinkedDraft } from '@/src/hooks/frequency-pitch/useLinkedDraft';
import { spacing } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import { formatHz, isAudible } from '@/src/theory/pitch/frequency';
import { spelledName } from '@/src/theory/pitch/names';
import type { SpelledNote } from '@/src/theory/pitch/spelledNote';
import { midiOf } from '@/src/theory/pitch/spelledPitch';
import { inRange, MIDI_RANGE } from '@/src/theory/range';
import { Inset } from '../ui/Inset';
import { LinkedField } from './LinkedField';

interface Props {
  draft: LinkedDraft;
  note: SpelledNote;
}

export function LinkedFields({ draft, note: { hz, nearest } }: Props): ReactNode {
  const midi = midiOf(nearest);
  const pastMidi = !inRange(midi, MIDI_RANGE);

  return (
    <Inset>
      <View style={styles.pair}>
        <LinkedField
          draft={draft}
          label="Hz"
          range="20–20,000"
          outOfRange={!isAudible(hz)}
          keyboard="numbers"
          restingText={formatHz(hz)}
        />
        <LinkedField
          draft={draft}
          label="Pitch"
          range="C-1–G9"
          outOfRange={pastMidi}
          keyboard="letters"
          restingText={spelledName(nearest)}
        />
      </View>
      <View style={styles.pair}>
        <LinkedField
          draft={draft}
          label="MIDI"
          range="0–127"
          outOfRange={pastMidi}
          keyboard="numbers"
          restingText={String(midi)}
        />
        <LinkedField
          draft={draft}
          label="Cents"
          range="±50"
          keyboard="numbers"
          restingText={formatSigned(nearest.cents, 1)}
        />
      </View>
    </Inset>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.md },
});
