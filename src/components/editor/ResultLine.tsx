import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/src/theme';
import { Outdated } from '../ui/Outdated';
import { Text } from '../ui/Text';

interface Props {
  text: string;
  /** What is typed is refused, so this is not its result. */
  outdated?: boolean;
}

/** What a sheet's value leads to, above its box and so clear of the keyboard. */
export function ResultLine({ text, outdated = false }: Props): ReactNode {
  return (
    <Outdated when={outdated}>
      <Text variant="number" color={colors.accent} numberOfLines={2} style={styles.centered}>
        {text}
      </Text>
    </Outdated>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
