import { useState, type ReactNode } from 'react';
import type { Option } from '@/src/data/fields/field';
import type { RowForm } from '@/src/theory/parse/rowForm';
import type { NoteValue } from '@/src/theory/time/noteValue';
import { FormRow, Labeled } from '../editor/FormRow';
import { Segments } from '../ui/Segments';
import { FormSign, LabeledBox, type FormProps } from './FormParts';
import { NoteButton, NoteChoices } from './NotePicker';

const OWN_TEMPOS: Option<RowForm['tempoKind']>[] = [
  { value: 'set', label: 'Set' },
  { value: 'ramp', label: 'Ramp' },
];
const ALL_TEMPOS: Option<RowForm['tempoKind']>[] = [
  { value: 'same', label: 'Same' },
  ...OWN_TEMPOS,
  { value: 'modulation', label: 'Modulate' },
];

const NOTE_LABELS = { unit: 'Beat', column: 'Before the barline', row: 'After the barline' };

type NoteName = keyof typeof NOTE_LABELS;

interface Props extends FormProps {
  /** The first row has no tempo before it to keep or to modulate from. */
  isFirstRow: boolean;
}

export function TempoEntry({ isFirstRow, ...formProps }: Props): ReactNode {
  const { form, onChange } = formProps;
  const { tempoKind, unit, pivot } = form;
  const [picking, setPicking] = useState<NoteName | null>(null);
  const notes = { unit, ...pivot };

  function pick(name: NoteName, note: NoteValue): void {
    onChange(name === 'unit' ? { unit: note } : { pivot: { ...pivot, [name]: note } });
  }

  function noteButton(name: NoteName): ReactNode {
    return (
      <Labeled label={NOTE_LABELS[name]}>
        <NoteButton
          label={NOTE_LABELS[name]}
          note={notes[name]}
          expanded={picking === name}
          onPress={() => setPicking(picking === name ? null : name)}
        />
      </Labeled>
    );
  }

  return (
    <>
      <FormRow>
        <Labeled label="Tempo">
          <Segments
            label="Tempo"
            options={isFirstRow ? OWN_TEMPOS : ALL_TEMPOS}
            value={tempoKind}
            onSheet
            onChange={(kind) => {
              setPicking(null);
              onChange({ tempoKind: kind });
            }}
          />
        </Labeled>
      </FormRow>
      {tempoKind === 'modulation' && (
        <FormRow>
          {noteButton('column')}
          <FormSign>=</FormSign>
          {noteButton('row')}
        </FormRow>
      )}
      {(tempoKind === 'set' || tempoKind === 'ramp') && (
        <FormRow>
          {noteButton('unit')}
          <FormSign>=</FormSign>
          <LabeledBox box="bpm" {...formProps} />
          {tempoKind === 'ramp' && <FormSign>→</FormSign>}
          {tempoKind === 'ramp' && <LabeledBox box="endBpm" {...formProps} />}
        </FormRow>
      )}
      {picking && <NoteChoices note={notes[picking]} onChange={(note) => pick(picking, note)} />}
    </>
  );
}
