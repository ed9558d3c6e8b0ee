import type { ReactNode } from 'react';
import { setupHeading } from '@/src/components/metronome/shareText';
import { NameSheet } from '@/src/components/ui/NameSheet';
import { showConfirmation } from '@/src/components/ui/Toasts';
import { valuesToSetup } from '@/src/data/metronomeSetup';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { useMetronomePresets } from '@/src/hooks/metronome/useMetronomePresets';
import { useStored } from '@/src/hooks/useStored';
import { formatSignature } from '@/src/theory/time/meter';
import { tempoName } from '@/src/theory/time/tempoName';

export default function SavePresetSheet(): ReactNode {
  const setup = valuesToSetup(useStored(metronomeInputs));
  const { add } = useMetronomePresets();

  async function save(name: string): Promise<void> {
    if (await add(name, setup)) showConfirmation('Preset saved');
  }

  return (
    <NameSheet
      title="New Preset"
      initialName={`${setup.ramp ? 'Ramp' : tempoName(setup.bpm)} in ${formatSignature(setup)}`}
      summary={setupHeading(setup)}
      onSave={save}
    />
  );
}
