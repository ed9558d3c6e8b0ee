import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { showError } from '@/src/services/toasts';
import { colors } from '@/src/theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Inset } from '../ui/Inset';
import { Text } from '../ui/Text';

interface Props {
  /** What still works without the microphone. */
  meanwhile: string;
}

export function MicNotice({ meanwhile }: Props): ReactNode {
  return (
    <Inset>
      <Card>
        <Text variant="strong" color={colors.warning} accessibilityRole="alert">
          Microphone access is off
        </Text>
        <Text variant="caption">Allow it for Sesqui in the Settings app. {meanwhile}</Text>
        <Button
          label="Open system settings"
          icon="settings-outline"
          onPress={() => openSettings().catch(() => showError('Couldn’t open the Settings app.'))}
        />
      </Card>
    </Inset>
  );
}
