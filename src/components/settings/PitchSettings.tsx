import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { a4Field } from '@/src/data/fields/pitchFields';
import { accidentalsField, appSettings, spellingField } from '@/src/data/settings';
import { temperamentField } from '@/src/data/temperaments';
import { useInputs } from '@/src/hooks/useInputs';
import { openEditor } from '@/src/services/navigation/routes';
import { colors, sizes } from '@/src/theme';
import { Segments } from '../ui/Segments';
import { SettingRow } from './SettingRow';
import { SettingsGroup } from './SettingsGroup';

export function PitchSettings(): ReactNode {
  const [settings, change] = useInputs(appSettings);
  const { fields } = appSettings;
  const temperament = temperamentField.options.find(
    ({ value }) => value === settings.defaultTemperamentId,
  );
  const accidentals = accidentalsField.options.find(({ value }) => value === settings.accidentals);
  return (
    <SettingsGroup title="Pitch">
      <SettingRow
        icon="pulse"
        label={fields.a4Hz.label}
        detail="For every module"
        value={a4Field.format(settings.a4Hz, settings)}
        onPress={() => openEditor(appSettings, 'a4Hz')}
      />
      <SettingRow
        icon="options-outline"
        label={fields.defaultTemperamentId.label}
        detail="Where the tuner starts"
        value={temperament?.label}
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
        label={accidentalsField.label}
        detail="For every staff"
        value={accidentals?.label}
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
