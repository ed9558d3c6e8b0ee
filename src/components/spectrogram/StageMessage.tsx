import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import { Text } from '../ui/Text';

interface Props {
  /** Stands above the title. */
  figure: ReactNode;
  title: string;
  detail: string;
  children?: ReactNode;
}

/** The stage while there is no picture on it. */
export function StageMessage({ figure, title, detail, children }: Props): ReactNode {
  return (
    <View style={styles.stage}>
      {figure}
      <Text variant="title" accessibilityRole="header" style={styles.text}>
        {title}
      </Text>
      <Text variant="caption" style={styles.text}>
        {detail}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  text: { maxWidth: 360, textAlign: 'center' },
});
