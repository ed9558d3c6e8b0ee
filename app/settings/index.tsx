import type { ReactNode } from 'react';
import { About } from '@/src/components/settings/About';
import { AccessSettings } from '@/src/components/settings/AccessSettings';
import { PitchSettings } from '@/src/components/settings/PitchSettings';
import { SavedData } from '@/src/components/settings/SavedData';
import { SettingsPage } from '@/src/components/settings/SettingsPage';
import { SoundSettings } from '@/src/components/settings/SoundSettings';

export default function SettingsScreen(): ReactNode {
  return (
    <SettingsPage
      title="Settings"
      more={
        <>
          <AccessSettings />
          <About />
        </>
      }
    >
      <PitchSettings />
      <SoundSettings />
      <SavedData />
    </SettingsPage>
  );
}
