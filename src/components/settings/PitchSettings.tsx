import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatValue } from '@/src/data/fields/formatValue';
import { appSettings, spellingField } from '@/src/data/settings';
import { useInputs } from '@/src/hooks/useInputs';
import { openEditor } from '@/src/services/navigation/routes';
import { colors, sizes } from '@/src/theme';
import { Segments } from '../ui/Segments';
import { SettingRow } from './SettingRow';
import { SettingsGroup } from './SettingsGroup';

export function PitchSettings(): ReactNode {
  const [settings, change] = useInputs(appSettings);
  const { fields } = appSettings;

  return (
    <SettingsGroup title="Pitch">
      <SettingRow
        icon="pulse"
        label={fields.a4Hz.label}
        detail="For every module"
        value={formatValue(fields.a4Hz, settings.a4Hz, settings)}
        onPress={() => openEditor(appSettings, 'a4Hz')}
      />
      <SettingRow
        icon="options-outline"
        label={fields.defaultTemperamentId.label}
        detail="Where the tuner starts"
        value={formatValue(fields.defaultTemperamentId, settings.defaultTemperamentId, settings)}
        onPress={() => openEditor(appSettings, 'defaultTemperamentId')}
      />
      <SettingRow icon="musical-note-outline" label="Note spelling" detail="For values in Hz">
        <View style={styles.segments}>
          <Segments
            label="Note spelling"
            options={spellingField.options}
            value={settings.spelling}
            onChange={(spelling) => change({ spelling })}
          />
        </View>
      </SettingRow>
      <SettingRow
        icon="musical-notes-outline"
        label={fields.accidentals.label}
        detail="For every staff"
        value={formatValue(fields.accidentals, settings.accidentals, settings)}
        onPress={() => openEditor(appSettings, 'accidentals')}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  segments: {
    flexGrow: 1,
    flexBasis: 120,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.track,
  },
});
