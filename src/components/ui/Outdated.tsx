import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OUTDATED_OPACITY } from '@/src/theme';

interface Props {
  when: boolean;
  /** For a stage, which fills the room that it is given. */
  grows?: boolean;
  children: ReactNode;
}

/** Fades a result and puts it out of reach, while the text on screen is not what led to it. */
export function Outdated({ when, grows, children }: Props): ReactNode {
  return (
    <View aria-hidden={when} style={[grows && styles.growing, when && styles.outdated]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  outdated: { opacity: OUTDATED_OPACITY, pointerEvents: 'none' },
});
