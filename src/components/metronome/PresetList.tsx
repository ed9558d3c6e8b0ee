import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { metronomePresets } from '@/src/data/metronomePresets';
import {
  sameSetup,
  setupToValues,
  valuesToSetup,
  type MetronomeSetup,
} from '@/src/data/metronomeSetup';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { useInputs } from '@/src/hooks/useInputs';
import { useStored } from '@/src/hooks/useStored';
import { formatDecimal } from '@/src/theory/format';
import { formatSignature } from '@/src/theory/time/meter';
import { outerBpms } from '@/src/theory/time/metronome';
import { Hint } from '../ui/Hint';
import { SavedRow } from '../ui/SavedRow';
import { SectionBar } from '../ui/SectionBar';

/** @example '60→132 · 4/4' */
function summarize(setup: MetronomeSetup): string {
  const tempos = outerBpms(setup).map((bpm) => formatDecimal(bpm, 1));
  return `${tempos.join('→')} · ${formatSignature(setup)}`;
}

export function PresetList(): ReactNode {
  const presets = useStored(metronomePresets);
  const [values, change] = useInputs(metronomeInputs);
  const setup = valuesToSetup(values);
  return (
    <>
      <SectionBar title="Presets" />
      {presets.length === 0 && <Hint>No presets yet. Tap Save to keep this setup.</Hint>}
      {presets.map((preset) => (
        <SavedRow
          key={preset.id}
          name={preset.name}
          summary={summarize(preset)}
          selected={sameSetup(preset, setup)}
          onOpen={() => change(setupToValues(preset))}
          onManage={() =>
            router.navigate({ pathname: '/metronome/preset', params: { id: preset.id } })
          }
        />
      ))}
    </>
  );
}
