import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Problem } from '../ui/Problem';
import { ResultLine } from './ResultLine';

interface Props {
  result: string;
  problem: string | null;
}

/** The result of what is typed or, if that is refused, the reason. */
export function StatusLine({ result, problem }: Props): ReactNode {
  return (
    <View style={styles.status}>
      {problem === null ? (
        <ResultLine text={result} />
      ) : (
        <Problem message={problem} style={styles.centered} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines tall, so that a message moves nothing under the finger.
  status: { minHeight: 36, justifyContent: 'center' },
  centered: { textAlign: 'center' },
});
