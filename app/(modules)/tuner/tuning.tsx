import type { ReactNode } from 'react';
import { ChoiceList } from '@/src/components/editor/ChoiceList';
import { Sheet } from '@/src/components/ui/Sheet';
import { tuningsOf } from '@/src/data/instruments';
import { tunerInputs } from '@/src/data/modules/tuner';
import { chosenTuning } from '@/src/data/tunerState';
import { useInputs } from '@/src/hooks/useInputs';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { pitchName } from '@/src/theory/pitch/names';

export default function TuningSheet(): ReactNode {
  const [state, change] = useInputs(tunerInputs);
  const { spelling } = usePitchReference();
  const options = tuningsOf(state.instrumentId).map(({ id, name, strings }) => ({
    value: id,
    label: name,
    detail: strings.map((midi) => pitchName(midi, spelling)).join(' '),
  }));
  return (
    <Sheet title="Tuning">
      <ChoiceList
        options={options}
        value={chosenTuning(state).id}
        onChange={(tuningId) => change({ tuningId })}
      />
    </Sheet>
  );
}
