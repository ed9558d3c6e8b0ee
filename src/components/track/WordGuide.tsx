import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import { Inset } from '../ui/Inset';
import { Text } from '../ui/Text';

const WORDS = {
  '3/16 2/10': 'A bar of each meter',
  '2+2+3/8x4': 'Four bars, in groups',
  'q=90 e.=72.5': 'A tempo, counting w, h, q, e, s or t: a whole note down to a 32nd',
  'q=90..120': 'An even change through the next word’s bars',
  'q3=q': 'A modulation: the old triplet quarter becomes the quarter',
  '[B]': 'A rehearsal mark',
  'hold 2.5': 'Seconds of silence before the next bar',
};

/** The words that a track is typed in. */
export function WordGuide(): ReactNode {
  return (
    <Inset>
      {Object.entries(WORDS).map(([word, meaning]) => (
        <View key={word} accessible style={styles.line}>
          <Text variant="strong" style={styles.word}>
            {word}
          </Text>
          <Text variant="caption" style={styles.meaning}>
            {meaning}
          </Text>
        </View>
      ))}
    </Inset>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  word: { width: 112 },
  meaning: { flex: 1 },
});
