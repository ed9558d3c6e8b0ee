import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useLayout } from '@/src/hooks/useLayout';
import { Text } from '../ui/Text';

/** Back, and the three buttons on the right. */
const BUTTONS_WIDTH = 204;

interface Props {
  analysisName: string | undefined;
}

/** The navigation bar. A phone has no room for a heading, so the analysis's name goes here. */
export function SpectrogramBar({ analysisName }: Props): ReactNode {
  const { compact, stageWidth } = useLayout();

  function renderTitle({ children: moduleTitle }: { children: string }): ReactNode {
    return (
      <Text
        variant="title"
        accessibilityRole="header"
        numberOfLines={1}
        style={{ maxWidth: stageWidth - BUTTONS_WIDTH }}
      >
        {analysisName ?? moduleTitle}
      </Text>
    );
  }

  return (
    <Stack.Screen
      options={{
        headerTitle: compact ? renderTitle : undefined,
        headerTitleAlign: compact ? 'left' : 'center',
      }}
    />
  );
}
