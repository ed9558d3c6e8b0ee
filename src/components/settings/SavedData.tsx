import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSavedCounts } from '@/src/hooks/useSavedCounts';
import { colors } from '@/src/theme';
import { Text } from '../ui/Text';
import { SettingRow } from './SettingRow';
import { SettingsGroup } from './SettingsGroup';

export function SavedData(): ReactNode {
  const counts = useSavedCounts();
  return (
    <SettingsGroup title="Saved data">
      <SettingRow icon="file-tray-outline" label="On this device" detail="Nothing is uploaded">
        <Text variant="caption">{counts.join(' · ')}</Text>
      </SettingRow>
      <SettingRow
        icon="trash-outline"
        label="Delete all saved data"
        detail="Your trial and purchase are kept"
        actionColor={colors.error}
        onPress={() => router.navigate('/delete-data')}
      />
    </SettingsGroup>
  );
}
