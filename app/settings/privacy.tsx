import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SettingsGroup } from '@/src/components/settings/SettingsGroup';
import { SettingsPage } from '@/src/components/settings/SettingsPage';
import { Text } from '@/src/components/ui/Text';
import { PRIVACY_POLICY } from '@/src/data/privacyPolicy';
import { spacing } from '@/src/theme';

export default function PrivacyScreen(): ReactNode {
  return (
    <SettingsPage title="Privacy policy">
      {PRIVACY_POLICY.map(({ title, text }) => (
        <SettingsGroup key={title} title={title}>
          <Text style={styles.text}>{text}</Text>
        </SettingsGroup>
      ))}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  text: { padding: spacing.lg, lineHeight: 21 },
});
