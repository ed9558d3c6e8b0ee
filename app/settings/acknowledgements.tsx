import type { ReactNode } from 'react';
import { LicenseGroup } from '@/src/components/settings/LicenseGroup';
import { SettingsPage } from '@/src/components/settings/SettingsPage';
import { Text } from '@/src/components/ui/Text';
import { LICENSES } from '@/src/data/acknowledgements';
import { colors } from '@/src/theme';

export default function AcknowledgementsScreen(): ReactNode {
  return (
    <SettingsPage title="Acknowledgements">
      <Text color={colors.textSecondary}>
        Sesqui is built on these typefaces and libraries. Our thanks to the people who make them.
      </Text>
      {LICENSES.map((license) => (
        <LicenseGroup key={license.name} license={license} />
      ))}
    </SettingsPage>
  );
}
