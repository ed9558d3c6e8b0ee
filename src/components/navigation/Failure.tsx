import { router, useNavigation, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSilence } from '@/src/hooks/useSilence';
import { colors, spacing } from '@/src/theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props extends ErrorBoundaryProps {
  children?: ReactNode;
}

/** Stands in for whatever failed to render, be it the whole app. */
export function Failure({ retry, children }: Props): ReactNode {
  const silence = useSilence();
  // The Stop button went with the screen.
  useEffect(() => silence(), [silence]);

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.center}>
      <View style={styles.message}>
        <Text variant="largeTitle" accessibilityRole="header">
          Something went wrong
        </Text>
        <Text color={colors.textSecondary}>
          Sesqui ran into a problem. Your saved data is safe.
        </Text>
        <Button label="Try again" look="primary" onPress={retry} />
        {children}
      </View>
    </ScrollView>
  );
}

/** Stands in for one screen, while the stack around it lives on. */
export function ScreenFailure(props: ErrorBoundaryProps): ReactNode {
  const isAboveHome = useNavigation().canGoBack();
  return (
    <Failure {...props}>
      {isAboveHome && <Button label="Back to Home" onPress={() => router.dismissTo('/')} />}
    </Failure>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  message: { width: '100%', maxWidth: 400, gap: spacing.lg },
});
