import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { Logo } from '../ui/Logo';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { SettingRow } from './SettingRow';
import { SettingsGroup } from './SettingsGroup';

const ORIGIN = 'From sesquialtera: three in the time of two, and the ratio of the perfect fifth.';

export function About(): ReactNode {
  const version = Constants.expoConfig?.version ?? '';
  return (
    <SettingsGroup title="About">
      <Row label={`Sesqui ${version}. ${ORIGIN}`}>
        <View style={styles.icon}>
          <Logo size={60} />
        </View>
        <View style={styles.words}>
          <Text variant="heading">
            Sesqui <Text variant="smallNumber">{version}</Text>
          </Text>
          <Text variant="caption">{ORIGIN}</Text>
        </View>
      </Row>
      <SettingRow
        icon="book-outline"
        label="User guide"
        onPress={() => router.navigate('/settings/guide')}
      />
      <SettingRow
        icon="hand-left-outline"
        label="Privacy policy"
        onPress={() => router.navigate('/settings/privacy')}
      />
      <SettingRow
        icon="document-text-outline"
        label="Acknowledgements"
        onPress={() => router.navigate('/settings/acknowledgements')}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  icon: { marginVertical: 20, padding: 10, borderRadius: 18, backgroundColor: colors.background },
  words: { flex: 1, maxWidth: 300, gap: spacing.xs, padding: spacing.sm },
});
