import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { setupHeading } from '@/src/components/metronome/shareText';
import { BrokenLink } from '@/src/components/navigation/BrokenLink';
import { NameSheet } from '@/src/components/ui/NameSheet';
import { useMetronomePresets } from '@/src/hooks/metronome/useMetronomePresets';

export default function PresetSheet(): ReactNode {
  const { id } = useLocalSearchParams();
  const { presets, rename, remove } = useMetronomePresets();
  const preset = presets.find((each) => each.id === id);
  if (!preset) return <BrokenLink />;

  return (
    <NameSheet
      key={preset.id}
      title="Preset"
      initialName={preset.name}
      summary={setupHeading(preset)}
      onSave={(name) => rename(preset.id, name)}
      onDelete={() => remove(preset.id)}
    />
  );
}
