import type { ReactNode } from 'react';
import { chordField, spectralInputs } from '@/src/data/modules/spectral';
import { useInputs } from '@/src/hooks/useInputs';
import { formatCount } from '@/src/theory/format';
import { mainSourceOf, type SpectrumPitch } from '@/src/theory/pitch/combinationTones';
import type { Spelled } from '@/src/theory/pitch/spelledNote';
import { OpenTonesButton } from '../frame/OpenTonesButton';
import { ChordStaff } from '../notation/ChordStaff';
import { Card } from '../ui/Card';
import { Inset } from '../ui/Inset';
import { SectionBar } from '../ui/SectionBar';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';

interface Props {
  chord: Spelled<SpectrumPitch>[];
}

export function SpectralChord({ chord }: Props): ReactNode {
  const [values, change] = useInputs(spectralInputs);
  const notes = chord.map((pitch) => ({ ...pitch, tag: mainSourceOf(pitch) }));
  return (
    <>
      <SectionBar title="Chord" note={formatCount(chord.length, 'note')} />
      <Inset>
        <Segments
          label={chordField.label}
          options={chordField.options}
          value={values.chord}
          onChange={(next) => change({ chord: next })}
        />
        {values.chord === 'selected' && (
          <Text variant="caption">
            Tap inputs and combination tones on the main staff to add or remove them.
          </Text>
        )}
        {notes.length > 0 && (
          <>
            <Card>
              <ChordStaff notes={notes} />
            </Card>
            <OpenTonesButton from="spectral" tones={chord} />
          </>
        )}
      </Inset>
    </>
  );
}
