import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { appSettings } from '@/src/data/settings';
import { useHapticTick } from '@/src/hooks/useHapticTick';
import { useInputs } from '@/src/hooks/useInputs';
import { spacing } from '@/src/theme';
import { Slider } from '../ui/Slider';
import { Toggle } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { SettingRow } from './SettingRow';
import { SettingsGroup } from './SettingsGroup';

const VOLUME_STEPS = 20;

export function SoundSettings(): ReactNode {
  const [{ volume, haptics }, change] = useInputs(appSettings);
  const tick = useHapticTick();
  const { fields } = appSettings;
  const percent = `${Math.round(volume * 100)}%`;

  function switchHaptics(on: boolean): void {
    change({ haptics: on });
    tick();
  }

  return (
    <SettingsGroup title="Sound & touch">
      <SettingRow
        icon={volume > 0 ? 'volume-medium-outline' : 'volume-mute-outline'}
        label={fields.volume.label}
      >
        <View style={styles.level}>
          <View style={styles.slider}>
            <Slider
              label={fields.volume.label}
              valueText={percent}
              position={Math.round(volume * VOLUME_STEPS)}
              lastPosition={VOLUME_STEPS}
              onChange={(position) => change({ volume: position / VOLUME_STEPS })}
            />
          </View>
          <Text variant="value" aria-hidden style={styles.percent}>
            {percent}
          </Text>
        </View>
      </SettingRow>
      <SettingRow
        icon="radio-outline"
        label={fields.haptics.label}
        detail="On dials, steppers and keys"
      >
        <View style={styles.toggle}>
          <Toggle label={fields.haptics.label} value={haptics} onChange={switchHaptics} />
        </View>
      </SettingRow>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  level: { flexGrow: 4, flexBasis: 200, flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1 },
  percent: { minWidth: 52, textAlign: 'right' },
  // The row has its own padding, so the toggle's margins are taken back.
  toggle: { marginHorizontal: -spacing.lg },
});
