import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, type StyleProp, type TextStyle } from 'react-native';
import { colors } from '@/src/theme';
import { Text } from './Text';

interface Props {
  message: string;
  style?: StyleProp<TextStyle>;
}

/** What is wrong, beside the thing that it is wrong with. */
export function Problem({ message, style }: Props): ReactNode {
  // iOS has no live regions, so VoiceOver must be told.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text variant="caption" color={colors.error} accessibilityRole="alert" style={style}>
      {message}
    </Text>
  );
}
